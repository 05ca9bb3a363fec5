import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildQuiz, buildTheme } from '../../../test/quizFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { QuizzesScreen } from './QuizzesScreen';

function mockQuiz(overrides) {
  apiMock.onGet('/themes').reply(200, buildPage([buildTheme({ quizzes: [buildQuiz(overrides)] })]));
}

it('shows the best score and the validated badge', async () => {
  mockQuiz({ bestScore: 83, validated: true, attemptCount: 2 });

  await renderScreen(QuizzesScreen);

  expect(
    await screen.findByRole('button', { name: /best score 83 out of 100, Validated/ }),
  ).toBeOnTheScreen();
});

it('shows the progress of an open attempt', async () => {
  mockQuiz({ openAnswerCount: 3 });

  await renderScreen(QuizzesScreen);

  expect(await screen.findByText('3 of 6 done')).toBeOnTheScreen();
});

it('opens the Paywall from a locked quiz', async () => {
  mockQuiz({});
  const { navigationActions } = await renderScreen(QuizzesScreen, {
    account: { access: 'unsubscribed' },
  });

  await userEvent.press(await screen.findByRole('button', { name: /Locked/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('explains an empty list', async () => {
  apiMock.onGet('/themes').reply(200, buildPage([]));

  await renderScreen(QuizzesScreen);

  expect(await screen.findByText('The first theme is on its way')).toBeOnTheScreen();
});

it('recovers from a failed load with Retry', async () => {
  apiMock.onGet('/themes').networkErrorOnce();
  mockQuiz({});
  await renderScreen(QuizzesScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Statins' })).toBeOnTheScreen();
});
