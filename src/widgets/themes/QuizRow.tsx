import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuizEntry } from '../../features/attempts/useQuizEntry';
import {
  buildQuizLabel,
  describeDuration,
  describeOpenAttempt,
} from '../../features/themes/themeText';
import type { Quiz } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { QuizBadge } from './QuizBadge';
import { QuizStatus } from './QuizStatus';

export const QuizRow = ({ quiz, themeTitle }: { quiz: Quiz; themeTitle: string }): ReactElement => {
  const { t } = useTranslation();
  const { action, openQuiz } = useQuizEntry(quiz);
  const summary =
    quiz.bestScore === null
      ? describeDuration(quiz)
      : t('quiz.attempts', { count: quiz.attemptCount });

  return (
    <ListRow
      aria-label={buildQuizLabel(quiz, themeTitle, action)}
      title={t(`common.quizName.${quiz.kind}`)}
      subtitle={action === 'resume' ? describeOpenAttempt(quiz) : summary}
      leading={
        quiz.bestScore === null ? (
          <QuizBadge kind={quiz.kind} />
        ) : (
          <ProgressRing
            fraction={quiz.bestScore / 100}
            size={48}
            strokeWidth={5}
            color={quiz.validated ? 'success' : 'accent'}
          >
            <AppText variant="labelBold" allowFontScaling={false}>
              {quiz.bestScore}
            </AppText>
          </ProgressRing>
        )
      }
      trailing={<QuizStatus action={action} isValidated={quiz.validated} isProminent />}
      hasChevron={false}
      onPress={openQuiz}
    />
  );
};
