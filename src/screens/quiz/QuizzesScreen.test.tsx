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

it.each([
  ['the newest theme', [buildTheme({ revisionStatus: 'unread' })]],
  ['an earlier theme', [buildTheme({ id: 'newest' }), buildTheme({ revisionStatus: 'unread' })]],
])('opens What changed from the Updated chip of %s', async (_description, themes) => {
  apiMock.onGet('/themes').reply(200, buildPage(themes));
  const { navigationActions } = await renderScreen(QuizzesScreen);

  await userEvent.press(await screen.findByText('Updated'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'RevisionNotice', params: { themeId: 'theme' } } },
  ]);
});

it.each([
  [1, 0, '1 question due'],
  [100, 0, '99+ questions due'],
  [4, 1, '4 due · 1 new answer'],
])('describes %i due questions of which %i changed', async (dueCount, changedCount, expected) => {
  mockQuiz({});
  apiMock.onGet('/repetition').reply(200, { dueCount, changedCount });

  await renderScreen(QuizzesScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens the Paywall from spaced repetition after a lapse', async () => {
  mockQuiz({});
  apiMock.onGet('/repetition').reply(200, { dueCount: 2, changedCount: 0 });
  const { navigationActions } = await renderScreen(QuizzesScreen, {
    account: { access: 'lapsed' },
  });

  await userEvent.press(await screen.findByText('Review your mistakes'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});
