import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { apiMock } from '../../test/apiMock';
import {
  INTERACTIONS,
  LARGE_LISTS,
  mockAppApi,
  openQuiz,
  pressText,
} from '../../test/appScenarios';
import { recordRenders } from '../../test/recordRenders';
import { advanceTime, renderApp, selectTab, settleApp } from '../../test/renderApp';
import { scrollListToEnd } from '../../test/scrollList';

const TABS = ['Quizzes', 'Sheets', 'Progress', 'Discussions', 'Account'];
/** Longer than the stale time of every query. */
const IDLE_DURATION_MS = 120_000;
const MAX_MOUNTED_ROW_COUNT = 60;

async function recordRequests(performAction) {
  apiMock.resetHistory();
  await performAction();
  return apiMock.history.map(({ method, url }) => `${method} ${url}`);
}

describe('renders', () => {
  it.each(INTERACTIONS)(
    '$name renders only $routeName, without its unchanged SVGs',
    async ({ role, routeName, openScreen, performAction, newSvgCount = 0 }) => {
      mockAppApi({ role });
      await renderApp();
      await openScreen();

      const renders = await recordRenders(performAction);

      expect(renders).toEqual({ profilerIds: [routeName], svgRenderCount: newSvgCount });
    },
  );

  it('renders nothing while idle with every tab and a quiz mounted', async () => {
    mockAppApi();
    await renderApp();
    for (const tab of [...TABS].reverse()) {
      await selectTab(tab);
    }
    await openQuiz();

    const renders = await recordRenders(() => advanceTime(IDLE_DURATION_MS));

    expect(renders).toEqual({ profilerIds: [], svgRenderCount: 0 });
  });
});

describe('requests in a quiz', () => {
  beforeEach(async () => {
    mockAppApi();
    await renderApp();
    await openQuiz();
    await pressText('Option A');
  });

  it('sends one request for Validate', async () => {
    const requests = await recordRequests(() => pressText('Validate'));

    expect(requests).toEqual(['post /attempts/attempt/answers']);
  });

  it('sends no request for Next question', async () => {
    await pressText('Validate');

    const requests = await recordRequests(() => pressText('Next question'));

    expect(screen.getAllByText('Stem of q2')).not.toHaveLength(0);
    expect(requests).toEqual([]);
  });

  it('sends no request while idle', async () => {
    expect(await recordRequests(() => advanceTime(IDLE_DURATION_MS))).toEqual([]);
  });
});

it('sends the logout of an offline sign-out on reconnection', async () => {
  mockAppApi();
  await renderApp();
  await selectTab('Account');
  act(() => onlineManager.setOnline(false));
  await pressText('Sign out');

  const requests = await recordRequests(async () => {
    act(() => onlineManager.setOnline(true));
    await settleApp();
  });

  expect(requests).toEqual(['post /auth/logout']);
});

it.each(TABS.slice(0, -1))('shows no skeleton while %s refetches on return', async (tab) => {
  mockAppApi();
  await renderApp();
  await selectTab(tab);
  await selectTab('Account');
  await advanceTime(IDLE_DURATION_MS);
  apiMock.reset();
  apiMock.onGet().reply(() => new Promise(() => {}));

  await selectTab(tab);

  expect(apiMock.history.get).not.toHaveLength(0);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it.each(LARGE_LISTS)(
  'mounts a bounded number of rows at the end of $rowCount $name',
  async ({ rowCount, rowPattern, lastRowText, openScreen }) => {
    mockAppApi({ rowCount });
    await renderApp();
    await openScreen();

    await scrollListToEnd();

    expect(screen.getByText(lastRowText)).toBeOnTheScreen();
    expect(screen.getAllByText(rowPattern).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  },
);
