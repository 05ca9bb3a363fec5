import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import type { AnswerState } from './OutcomeHeading';
import { QuestionCaption } from './QuestionCaption';

type PlayerHeaderProps = {
  /** One entry per question; undefined for an unanswered one. */
  answerStates: (AnswerState | undefined)[];
  questionIndex: number;
  /** Omit it where answers are not scored. */
  runningScore?: number;
  action?: ReactNode;
};

export const PlayerHeader = ({
  answerStates,
  questionIndex,
  runningScore,
  action,
}: PlayerHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.progressRow}>
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        <View aria-hidden style={styles.segments}>
          {answerStates.map((state, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                index === questionIndex && styles.current,
                state && styles[state],
              ]}
            />
          ))}
        </View>
        {runningScore !== undefined && (
          <View
            accessible
            role="status"
            aria-label={t('quiz.player.runningScoreLabel', { score: runningScore })}
            style={styles.score}
          >
            <AppText variant="labelBold" color="accentText" maxFontSizeMultiplier={1.5}>
              {t('quiz.player.runningScore', { score: runningScore })}
            </AppText>
          </View>
        )}
      </View>
      <QuestionCaption
        questionIndex={questionIndex}
        questionCount={answerStates.length}
        action={action}
      />
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACING.gutter, paddingTop: 4 },
    progressRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -10, marginBottom: -6 },
    segments: { flex: 1, flexDirection: 'row', gap: 4, paddingHorizontal: 2 },
    segment: { flex: 1, height: 8, borderRadius: RADII.full, backgroundColor: colors.track },
    current: { backgroundColor: colors.accent },
    correct: { backgroundColor: colors.success },
    partial: { backgroundColor: colors.warning },
    incorrect: { backgroundColor: colors.dangerText },
    saved: { backgroundColor: colors.iconMuted },
    score: {
      marginLeft: 10,
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: RADII.full,
      backgroundColor: colors.accentBackground,
    },
  }),
);
