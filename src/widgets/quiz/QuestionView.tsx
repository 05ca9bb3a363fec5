import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feedback, QuestionPrompt } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { AnswerOption, type OptionGrade } from './AnswerOption';

type QuestionViewProps = {
  question: QuestionPrompt;
  selectedOptionIds: string[];
  feedback?: Feedback;
  /** Omit it to lock the selection. */
  onChange?: (optionIds: string[]) => void;
};

function gradeOption(optionId: string, feedback: Feedback): OptionGrade {
  const isCorrect = feedback.correctOptionIds.includes(optionId);
  if (feedback.selectedOptionIds.includes(optionId)) {
    return isCorrect ? 'correct' : 'incorrect';
  }
  return isCorrect ? 'missed' : 'avoided';
}

export const QuestionView = ({
  question,
  selectedOptionIds,
  feedback,
  onChange,
}: QuestionViewProps): ReactElement => {
  const { t } = useTranslation();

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
      </View>
      <View role={question.multiple ? 'group' : 'radiogroup'} style={styles.options}>
        {question.options.map(({ id, text }) => (
          <AnswerOption
            key={id}
            text={text}
            kind={question.multiple ? 'checkbox' : 'radio'}
            isSelected={selectedOptionIds.includes(id)}
            grade={feedback && gradeOption(id, feedback)}
            onPress={onChange && (() => onChange(toggleOption(id)))}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: 4, paddingHorizontal: 4, paddingBottom: 14 },
  options: { gap: 8 },
});
