import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feedback, QuestionPrompt } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { AnswerOption, type OptionGrade } from './AnswerOption';

type QuestionViewProps = {
  question: QuestionPrompt;
  selectedOptionIds: string[];
  feedback?: Feedback;
  /** Receives the first correct option once there is feedback. */
  correctOptionRef?: Ref<View>;
  /** Omit it to lock the selection. */
  onChange?: (optionIds: string[]) => void;
};

function gradeOption(optionId: string, feedback: Feedback): OptionGrade {
  const isCorrect = feedback.correctOptionIds.includes(optionId);
  const isSelected = feedback.selectedOptionIds.includes(optionId);
  if (!isCorrect && !isSelected) {
    return 'avoided';
  }
  if (feedback.answerChange) {
    return isCorrect ? 'wasCorrect' : 'wasIncorrect';
  }
  if (!isSelected) {
    return 'missed';
  }
  return isCorrect ? 'correct' : 'incorrect';
}

export const QuestionView = ({
  question,
  selectedOptionIds,
  feedback,
  correctOptionRef,
  onChange,
}: QuestionViewProps): ReactElement => {
  const { t } = useTranslation();
  const firstCorrectIndex = question.options.findIndex(({ id }) =>
    feedback?.correctOptionIds.includes(id),
  );

  const toggleOption = (optionId: string): string[] => {
    if (!question.multiple) {
      return [optionId];
    }
    return selectedOptionIds.includes(optionId)
      ? selectedOptionIds.filter((id) => id !== optionId)
      : [...selectedOptionIds, optionId];
  };

  return (
    <View>
      <View style={styles.prompt}>
        <AppText role="heading" variant="question">
          {question.stem}
        </AppText>
        {!feedback && (
          <AppText variant="caption" color="textSecondary">
            {t(question.multiple ? 'quiz.player.selectMany' : 'quiz.player.selectOne')}
          </AppText>
        )}
        {feedback?.peerRates && (
          <AppText variant="caption" color="textSecondary">
            {t('quiz.player.peerRates', { total: feedback.peerRates.learnerCount })}
          </AppText>
        )}
      </View>
      <View role={question.multiple ? 'group' : 'radiogroup'} style={styles.options}>
        {question.options.map(({ id, text }, index) => (
          <View key={id} ref={index === firstCorrectIndex ? correctOptionRef : undefined}>
            <AnswerOption
              text={text}
              kind={question.multiple ? 'checkbox' : 'radio'}
              isSelected={selectedOptionIds.includes(id)}
              grade={feedback && gradeOption(id, feedback)}
              peerPercentage={feedback?.peerRates?.percentages[index]}
              onPress={onChange && (() => onChange(toggleOption(id)))}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: 4, paddingHorizontal: 4, paddingBottom: 14 },
  options: { gap: 8 },
});
