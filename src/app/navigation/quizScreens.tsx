import { AnswerReviewScreen } from '../../screens/quiz/AnswerReviewScreen';
import { QuizPlayerScreen } from '../../screens/quiz/QuizPlayerScreen';
import { ResultScreen } from '../../screens/quiz/ResultScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const quizScreens = (
  <Stack.Group>
    <Stack.Screen name="QuizPlayer" component={QuizPlayerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Result" component={ResultScreen} />
    <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
  </Stack.Group>
);
