import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attempt, QuestionPrompt } from '../../shared/api/generated/api.schemas';
import { Card } from '../../shared/ui/Card';
import { ContactTrainerButton } from '../messages/ContactTrainerButton';
import { FeedbackExplanation } from './FeedbackExplanation';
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
  const { quizId, quizKind, themeTitle } = attempt;

  return (
    <View>
      <QuestionCaption
        questionIndex={attempt.questions.indexOf(question)}
        questionCount={attempt.questions.length}
        action={
          <ContactTrainerButton
            quizId={quizId}
            quizKind={quizKind}
            themeTitle={themeTitle}
            question={question}
          />
        }
      />
      <QuestionView
        question={question}
        selectedOptionIds={feedback.selectedOptionIds}
        feedback={feedback}
      />
      <Card style={styles.explanation}>
        <FeedbackExplanation stem={question.stem} feedback={feedback} scoreGain={scoreGain} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  explanation: { gap: 8, marginTop: 8 },
});
