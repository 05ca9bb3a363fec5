import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBatchProgress } from '../../features/repetition/useBatchProgress';
import type { RepetitionQuestion } from '../../shared/api/generated/api.schemas';
import { Chip } from '../../shared/ui/Chip';
import { ContactTrainerButton } from '../messages/ContactTrainerButton';
import { PlayerHeader } from '../quiz/PlayerHeader';
import { QuestionPlayer } from '../quiz/QuestionPlayer';
import { BatchResult } from './BatchResult';

/** Steps through a batch of due questions, then shows its result. */
export const BatchPlayer = ({ items }: { items: RepetitionQuestion[] }): ReactElement => {
  const { t } = useTranslation();
  const { questionIndex, answers, isSubmitting, submitAnswer, showNextQuestion } =
    useBatchProgress();
  const item = items[questionIndex];
  if (!item) {
    return <BatchResult items={items} answers={answers} />;
  }
  const { answerChanged, ...subject } = item;
  const { question, themeTitle } = subject;

  return (
    <>
      <PlayerHeader
        answerStates={items.map((entry) => answers[entry.question.id]?.feedback.outcome)}
        questionIndex={questionIndex}
        action={<ContactTrainerButton {...subject} />}
      />
      <QuestionPlayer
        key={question.id}
        header={
          <View style={styles.chips}>
            <Chip label={themeTitle} />
            {answerChanged && (
              <Chip tone="warning" icon={RotateCcwClock} label={t('repetition.answerChanged')} />
            )}
          </View>
        }
        question={question}
        feedback={answers[question.id]?.feedback}
        isSubmitting={isSubmitting}
        nextLabel={t(questionIndex < items.length - 1 ? 'quiz.player.next' : 'repetition.finish')}
        onValidate={(optionIds) => submitAnswer({ questionId: question.id, optionIds })}
        onNext={showNextQuestion}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-start', gap: 6, paddingBottom: 10 },
});
