import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isAnswered,
  useAttemptProgress,
  useQueueStatus,
} from '../../features/attempts/useAttemptProgress';
import type { Attempt } from '../../shared/api/generated/api.schemas';
import { ContactTrainerButton } from '../messages/ContactTrainerButton';
import { PlayerHeader } from './PlayerHeader';
import { QuestionPlayer } from './QuestionPlayer';

type AttemptPlayerProps = { attempt: Attempt; onComplete: () => void };

/** Steps through an attempt, starting at its first unanswered question. */
export const AttemptPlayer = ({ attempt, onComplete }: AttemptPlayerProps): ReactElement | null => {
  const { t } = useTranslation();
  const { questions, enqueueAnswers } = useAttemptProgress(attempt);
  const isSending = useQueueStatus(attempt.id) === 'sending';
  const lastIndex = questions.length - 1;
  const [questionIndex, setQuestionIndex] = useState(() =>
    questions.findIndex((progress, index) => !isAnswered(progress) || index === lastIndex),
  );
  const progress = questions[questionIndex];
  if (!progress) {
    return null;
  }
  const { quizId, quizKind, themeTitle } = attempt;
  const { question, answer, queuedOptionIds } = progress;

  const showNextStep = (): void => {
    if (questionIndex < lastIndex) {
      setQuestionIndex(questionIndex + 1);
      return;
    }
    // Requests the finish of an attempt that was resumed with every question already answered.
    enqueueAnswers([]);
    onComplete();
  };

  return (
    <>
      <PlayerHeader
        answerStates={questions.map(
          (entry) => entry.answer?.feedback.outcome ?? (entry.queuedOptionIds && 'saved'),
        )}
        questionIndex={questionIndex}
        runningScore={attempt.answers.at(-1)?.runningScore ?? 0}
        action={
          <ContactTrainerButton
            quizId={quizId}
            quizKind={quizKind}
            themeTitle={themeTitle}
            question={question}
          />
        }
      />
      <QuestionPlayer
        key={question.id}
        question={question}
        feedback={answer?.feedback}
        scoreGain={answer?.scoreGain}
        savedOptionIds={isSending ? undefined : queuedOptionIds}
        isSubmitting={queuedOptionIds !== undefined}
        nextLabel={t(questionIndex < lastIndex ? 'quiz.player.next' : 'quiz.player.seeResult')}
        onValidate={(optionIds) => enqueueAnswers([{ questionId: question.id, optionIds }])}
        onNext={showNextStep}
      />
    </>
  );
};
