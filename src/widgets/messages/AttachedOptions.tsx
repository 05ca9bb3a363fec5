import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachedQuestion } from '../../shared/api/generated/api.schemas';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Divider';
import { Icon } from '../../shared/ui/Icon';

const GRADE_MARKS = {
  correct: { icon: CircleCheck, color: 'successText' },
  missed: { icon: Circle, color: 'successText' },
  incorrect: { icon: CircleX, color: 'dangerText' },
  none: { icon: Circle, color: 'iconMuted' },
} as const;

/** Before the learner answers, a correct option is part of the answer key, not a missed one. */
function selectGrade(
  optionId: string,
  { answered, feedback }: AttachedQuestion,
): keyof typeof GRADE_MARKS {
  const isSelected = feedback?.selectedOptionIds.includes(optionId);
  if (feedback?.correctOptionIds.includes(optionId)) {
    return answered && !isSelected ? 'missed' : 'correct';
  }
  return isSelected ? 'incorrect' : 'none';
}

/** A compact form of the player's options and explanation, which leaves room for the messages. */
export const AttachedOptions = ({ question }: { question: AttachedQuestion }): ReactElement => {
  const { t } = useTranslation();
  const { prompt, answered, feedback } = question;

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {t(`messages.question.outcome.${answered && feedback ? feedback.outcome : 'unanswered'}`)}
      </AppText>
      {prompt.options.map(({ id, text }) => {
        const grade = selectGrade(id, question);
        return (
          <View key={id} accessible style={styles.option}>
            <Icon {...GRADE_MARKS[grade]} size={20} strokeWidth={1.75} />
            <AppText variant="labelMedium" style={styles.optionText}>
              {text}
            </AppText>
            {grade !== 'none' && (
              <AppText variant="caption" color={GRADE_MARKS[grade].color}>
                {t(`quiz.option.${grade}`)}
              </AppText>
            )}
          </View>
        );
      })}
      {feedback && (
        <>
          <Divider />
          <AppText variant="label">{feedback.explanation}</AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: SPACING.gap, paddingTop: 4 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  optionText: { flex: 1 },
});
