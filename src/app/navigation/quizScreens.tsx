import { AnswerReviewScreen } from '../../screens/quiz/AnswerReviewScreen';
import { QuestionStatisticsScreen } from '../../screens/quiz/QuestionStatisticsScreen';
import { QuizPlayerScreen } from '../../screens/quiz/QuizPlayerScreen';
import { ResultScreen } from '../../screens/quiz/ResultScreen';
import { RepetitionScreen } from '../../screens/repetition/RepetitionScreen';
import { RevisionNoticeScreen } from '../../screens/revisions/RevisionNoticeScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const quizScreens = (
  <Stack.Group>
    <Stack.Screen name="QuizPlayer" component={QuizPlayerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Result" component={ResultScreen} />
    <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
    <Stack.Screen name="Repetition" component={RepetitionScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="RevisionNotice" component={RevisionNoticeScreen} />
    <Stack.Screen name="QuestionStatistics" component={QuestionStatisticsScreen} />
  </Stack.Group>
);
