import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuizEntry } from '../../features/attempts/useQuizEntry';
import { buildQuizLabel, describeOpenAttempt } from '../../features/themes/themeText';
import type { Quiz } from '../../shared/api/generated/api.schemas';
import { RADII } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';
import { QuizStatus } from './QuizStatus';

export const QuizTile = ({
  quiz,
  themeTitle,
}: {
  quiz: Quiz;
  themeTitle: string;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action, openQuiz } = useQuizEntry(quiz);

  return (
    <Touchable
      aria-label={buildQuizLabel(quiz, themeTitle, action)}
      onPress={openQuiz}
      style={styles.tile}
    >
      <AppText variant="labelMedium">{t(`common.quizKind.${quiz.kind}`)}</AppText>
      <View style={styles.statusRow}>
        {action === 'resume' || quiz.bestScore === null ? (
          <AppText variant="caption" color="textSecondary">
            {action === 'resume' ? describeOpenAttempt(quiz) : t('quiz.notStarted')}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.score}>
            <AppText variant="bodyBold">{quiz.bestScore}</AppText>
            {t('quiz.scoreSuffix')}
          </AppText>
        )}
        <QuizStatus action={action} isValidated={quiz.validated} />
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      gap: 4,
      paddingLeft: 12,
      paddingRight: 8,
      paddingVertical: 10,
      borderRadius: RADII.nested,
      backgroundColor: colors.surfaceMuted,
    },
    statusRow: {
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      rowGap: 2,
    },
    score: { lineHeight: 22 },
  }),
);
