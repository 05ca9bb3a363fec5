import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attempt, QuestionPrompt } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { OutcomeHeading } from './OutcomeHeading';
import { QuestionCaption } from './QuestionCaption';
import { QuestionView } from './QuestionView';

type ReviewedQuestionProps = { attempt: Attempt; question: QuestionPrompt };

export const ReviewedQuestion = ({
  attempt,
  question,
}: ReviewedQuestionProps): ReactElement | null => {
  const answer = attempt.answers.find(({ questionId }) => questionId === question.id);
  if (!answer) {
    return null;
  }
  const { feedback, scoreGain } = answer;

  return (
    <View>
      <QuestionCaption
        questionIndex={attempt.questions.indexOf(question)}
        questionCount={attempt.questions.length}
      />
      <QuestionView
        question={question}
        selectedOptionIds={feedback.selectedOptionIds}
        feedback={feedback}
      />
      <Card style={styles.explanation}>
        <OutcomeHeading state={feedback.outcome} scoreGain={scoreGain} />
        <AppText variant="explanation">{feedback.explanation}</AppText>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  explanation: { gap: 8, marginTop: 8 },
});
