import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useQuizEntry } from '../../features/attempts/useQuizEntry';
import { buildQuizLabel, describeOpenAttempt, describeQuiz } from '../../features/themes/themeText';
import type { Quiz } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { QuizBadge } from './QuizBadge';
import { QuizStatus } from './QuizStatus';

/** In a narrower window, the full labels wrap beside the status. */
const MIN_FULL_LABEL_WIDTH = 360;

export const QuizRow = ({ quiz, themeTitle }: { quiz: Quiz; themeTitle: string }): ReactElement => {
  const { t } = useTranslation();
  const { action, openQuiz } = useQuizEntry(quiz);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_FULL_LABEL_WIDTH * fontScale;

  return (
    <ListRow
      aria-label={buildQuizLabel(quiz, themeTitle, action)}
      title={t(isNarrow ? `common.quizKind.${quiz.kind}` : `common.quizName.${quiz.kind}`)}
      subtitle={action === 'resume' ? describeOpenAttempt(quiz) : describeQuiz(quiz, isNarrow)}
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
