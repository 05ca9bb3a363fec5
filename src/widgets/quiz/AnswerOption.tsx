import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../shared/tokens/colors';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { SelectionMark } from '../../shared/ui/SelectionMark';
import { Touchable } from '../../shared/ui/Touchable';
import { PeerRateLabel } from './PeerRateLabel';
import { PercentageBar } from './PercentageBar';

/**
 * `avoided` is a wrong option that the learner did not select. `wasCorrect` and `wasIncorrect` grade
 * the options of an outdated question.
 */
export type OptionGrade =
  'correct' | 'incorrect' | 'missed' | 'avoided' | 'wasCorrect' | 'wasIncorrect';

const GRADE_MARKS: Record<OptionGrade, { color: ColorToken; icon?: LucideIcon }> = {
  correct: { color: 'successText', icon: Check },
  incorrect: { color: 'dangerText', icon: X },
  missed: { color: 'successText' },
  avoided: { color: 'track' },
  wasCorrect: { color: 'warningText' },
  wasIncorrect: { color: 'textSecondary' },
};

type AnswerOptionProps = {
  text: string;
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Undefined until the question has feedback. */
  grade?: OptionGrade;
  /** Percentage of learners who selected this option. */
  peerPercentage?: number;
  /** Undefined once the answer is locked. */
  onPress?: () => void;
};

export const AnswerOption = ({
  text,
  kind,
  isSelected,
  grade,
  peerPercentage,
  onPress,
}: AnswerOptionProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const mark = grade && GRADE_MARKS[grade];
  const isAvoided = grade === 'avoided';

  return (
    <Touchable
      role={kind}
      aria-checked={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, grade && styles[grade]]}
    >
      <SelectionMark kind={kind} isSelected={isSelected} {...mark} />
      <View style={styles.content}>
        <AppText color={isAvoided ? 'textSecondary' : 'textPrimary'}>{text}</AppText>
        {mark && peerPercentage !== undefined && (
          <PercentageBar
            percentage={peerPercentage}
            color={isAvoided ? 'iconMuted' : mark.color}
            height={4}
          />
        )}
      </View>
      {mark && (
        <View style={styles.labels}>
          {!isAvoided && (
            <AppText variant="caption" color={mark.color} maxFontSizeMultiplier={1.3}>
              {t(`quiz.option.${grade}`)}
            </AppText>
          )}
          {peerPercentage !== undefined && <PeerRateLabel percentage={peerPercentage} />}
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    option: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.card,
      paddingVertical: 10,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
    correct: { borderColor: colors.successText, backgroundColor: colors.successBackground },
    incorrect: { borderColor: colors.dangerText, backgroundColor: colors.dangerBackground },
    missed: { borderColor: colors.successText, borderStyle: 'dashed' },
    avoided: {},
    wasCorrect: { borderColor: colors.warningText, backgroundColor: colors.warningBackground },
    wasIncorrect: { borderColor: colors.iconMuted, backgroundColor: colors.surface },
    content: { flex: 1, gap: 4 },
    // Two labels extend into the padding, so that grading does not make the option taller.
    labels: { minWidth: 56, alignItems: 'flex-end', marginVertical: -4 },
  }),
);
