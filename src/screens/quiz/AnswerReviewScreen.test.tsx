import { act, screen } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import {
  buildAnswer,
  buildAttempt,
  buildCurrentAnswer,
  buildResult,
} from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { AnswerReviewScreen } from './AnswerReviewScreen';

async function renderReview(feedback) {
  const attempt = buildAttempt({ answers: [buildAnswer('q1', feedback)], result: buildResult() });
  apiMock.onGet('/attempts/attempt').reply(200, attempt);
  const context = await renderScreen(AnswerReviewScreen, { params: { attemptId: 'attempt' } });
  await screen.findByRole('heading', { name: 'Stem of q1' });
  return context;
}

it('shows the share of learners who chose each option', async () => {
  await renderReview({ peerRates: { learnerCount: 20, percentages: [60, 25, 15, 0] } });

  expect(screen.getByRole('radio', { name: /Option B/ })).toHaveTextContent(/25%/);
  expect(screen.getByRole('radio', { name: /Option D/ })).toHaveTextContent(/0%/);
});

it('replaces an outdated explanation with the current one', async () => {
  await renderReview({ answerChange: { currentAnswer: buildCurrentAnswer() } });

  expect(screen.getByText('Current explanation')).toBeOnTheScreen();
  expect(screen.queryByText('Explanation of q1')).not.toBeOnTheScreen();
});

it('labels an outdated correct option in the past tense', async () => {
  await renderReview({ answerChange: { currentAnswer: buildCurrentAnswer() } });

  expect(screen.getByRole('radio', { name: /Option A/ })).toHaveTextContent(/Was correct/);
});

it('shows the current stem when it differs from the answered one', async () => {
  await renderReview({ answerChange: { currentAnswer: buildCurrentAnswer({ stem: 'New stem' }) } });

  expect(screen.getByText('The question now reads: New stem')).toBeOnTheScreen();
});

it('marks a removed question', async () => {
  await renderReview({ answerChange: { currentAnswer: null } });

  expect(screen.getByText('This question was removed.')).toBeOnTheScreen();
});

it('warns that the answers may be outdated when the refresh fails', async () => {
  const { queryClient } = await renderReview();
  apiMock.onGet('/attempts/attempt').timeout();

  await act(() => queryClient.refetchQueries({ queryKey: ['attempts'] }));

  expect(await screen.findByText(/whether these answers are still current/)).toBeOnTheScreen();
});
