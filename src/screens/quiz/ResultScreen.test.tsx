import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { buildAttempt, buildResult } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ResultScreen } from './ResultScreen';

async function renderResult(overrides) {
  apiMock
    .onGet('/attempts/attempt')
    .reply(200, buildAttempt({ result: buildResult(), ...overrides }));
  await renderScreen(ResultScreen, { params: { attemptId: 'attempt' } });
}

it('states the percentile', async () => {
  apiMock.onGet('/quizzes/quiz/stats').reply(200, {
    learnerCount: 10,
    buckets: Array(10).fill(1),
    rank: { bestScore: 83, bucketIndex: 8, percentile: 89 },
  });

  await renderResult();

  expect(await screen.findByText('Your best matches or beats 89% of the others')).toBeOnTheScreen();
});

it('keeps the score on screen when the peer statistics fail to load', async () => {
  apiMock.onGet('/quizzes/quiz/stats').networkError();
  await renderResult();

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByText('83')).toBeOnTheScreen();
});

it.each([
  [{ score: 83, previousBestScore: 58 }, 'New best, up 25 points'],
  [{ score: 50, previousBestScore: 83 }, 'Already validated'],
  [{ score: 70, validated: false }, 'A score above 70 validates the quiz'],
])('describes %p as %p', async (result, expectedText) => {
  await renderResult({ result: buildResult(result) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains a withdrawn theme', async () => {
  await renderResult({ withdrawn: true, questions: [] });

  expect(await screen.findByText('This theme was withdrawn.')).toBeOnTheScreen();
});
