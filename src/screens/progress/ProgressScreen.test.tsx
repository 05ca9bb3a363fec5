import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody, buildPage } from '../../../test/apiMock';
import { buildProgress, buildTimeline } from '../../../test/progressFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ProgressScreen } from './ProgressScreen';

function renderProgress(overrides, scores = [50, 67, 83]) {
  apiMock.onGet('/progress').reply(200, buildProgress(overrides));
  apiMock.onGet('/progress/history').reply(200, buildPage(buildTimeline(scores).reverse()));
  return renderScreen(ProgressScreen);
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it.each([
  /^Quizzes validated: 9\. Out of 12 taken/,
  'Cumulative score: 948',
  'Average score: 79',
  'Improvement rate: 32%. Over 4 retaken quizzes',
])('shows %s', async (expectedLabel) => {
  await renderProgress({});

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [{ improvementRate: null, retakenCount: 0 }, '—'],
  [{ improvementRate: 0, retakenCount: 1 }, '0%'],
])('shows the improvement rate of %j as %s', async (overrides, expectedText) => {
  await renderProgress(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('leads to the quizzes when none is finished', async () => {
  const { navigationActions } = await renderProgress({ quizCount: 0 }, []);

  await pressButton('See the quizzes');

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Quizzes' } } }]);
});

it('reloads the totals and the history with one Retry', async () => {
  apiMock.onGet('/progress').networkErrorOnce();
  apiMock.onGet('/progress/history').networkErrorOnce();
  await renderProgress({});

  await pressButton('Retry');

  expect(await screen.findByText('Scores over time')).toBeOnTheScreen();
});

it('opens a past result from the history', async () => {
  const { navigationActions } = await renderProgress({});

  await pressButton('Theme 1, Synthesis quiz, 2 Mar 2024, 67 out of 100');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Result', params: { attemptId: 'attempt-1' } } },
  ]);
});

describe('chart', () => {
  it('has a text summary', async () => {
    await renderProgress({});

    const expectedLabel =
      'Chart of 3 scores, from 50 on 1 Mar 2024 to 83 on 3 Mar 2024. Lowest 50, highest 83.';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the attempt nearest to a touch', async () => {
    await renderProgress({});
    const chart = await screen.findByLabelText(/^Chart of/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 40, locationY: 80 } });

    expect(screen.getByText('50/100')).toBeOnTheScreen();
  });

  it('steps back from the newest attempt', async () => {
    await renderProgress({});

    await pressButton('Previous attempt');

    expect(screen.getByText('67/100')).toBeOnTheScreen();
  });

  it('loads a long timeline on request', async () => {
    apiMock.onGet('/progress/timeline').reply(200, buildTimeline(Array(1000).fill(80)));
    await renderProgress({ attemptCount: 1000 });

    await userEvent.press(await screen.findByRole('tab', { name: 'All attempts' }));

    expect(await screen.findByLabelText(/^Chart of 1,000 scores/)).toBeOnTheScreen();
  });
});

describe('learning record', () => {
  it.each([
    [202, undefined, 'Your learning record is on its way'],
    [429, buildErrorBody('rate_limited', { retryAfterSeconds: 600 }), /Try again in 10 minutes/],
  ])('reports a %i response', async (status, body, expectedText) => {
    apiMock.onPost('/progress/record').reply(status, body);
    await renderProgress({});

    await pressButton(/Learning record/);
    await pressButton('Send');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
