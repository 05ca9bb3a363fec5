import { buildAttempt, buildResult } from '../../../test/quizFixtures';
import { createTestContext } from '../../../test/testContext';
import { persistQueries } from '../../shared/api/queryClient';
import { cacheAttempt, findCachedOpenAttempt, pruneFinishedAttempts } from './attemptQueries';

const HOUR_MS = 3_600_000;

/** Returns a query client that holds what the previous one persisted. */
async function launchApp() {
  await jest.advanceTimersByTimeAsync(0);
  const { queryClient, storage } = await createTestContext();
  await persistQueries(queryClient, storage);
  return queryClient;
}

async function launchWithAttempt(overrides) {
  const queryClient = await launchApp();
  await cacheAttempt(queryClient, buildAttempt(overrides));
  return queryClient;
}

const getCachedAttempt = (queryClient) => queryClient.getQueryData(['attempts', 'attempt']);

beforeEach(() => jest.useFakeTimers());

it('resumes an attempt after a restart, before the server has graded any answer', async () => {
  await launchWithAttempt();

  expect(findCachedOpenAttempt(await launchApp(), 'quiz')).toEqual(buildAttempt());
});

it('does not resume an attempt after an idle day', async () => {
  const queryClient = await launchWithAttempt();

  jest.advanceTimersByTime(25 * HOUR_MS);

  expect(findCachedOpenAttempt(queryClient, 'quiz')).toBeUndefined();
});

it('does not resume an attempt that the server replaced', async () => {
  const queryClient = await launchWithAttempt();

  await cacheAttempt(queryClient, buildAttempt({ id: 'replacement' }));
  await cacheAttempt(queryClient, buildAttempt({ id: 'replacement', result: buildResult() }));

  expect(findCachedOpenAttempt(queryClient, 'quiz')).toBeUndefined();
});

it('keeps the result when the response to the start arrives after the finish', async () => {
  const queryClient = await launchWithAttempt({ result: buildResult() });

  await cacheAttempt(queryClient, buildAttempt());

  expect(getCachedAttempt(queryClient).result).toEqual(buildResult());
});

it('does not restore a finished attempt after a day', async () => {
  await launchWithAttempt({ result: buildResult() });

  await jest.advanceTimersByTimeAsync(25 * HOUR_MS);

  expect(getCachedAttempt(await launchApp())).toBeUndefined();
});

it.each([
  [['theme'], true],
  [['other'], false],
])('with the kept themes %p, a finished attempt is restored: %p', async (themeIds, expected) => {
  const queryClient = await launchWithAttempt({ result: buildResult() });

  pruneFinishedAttempts(queryClient, themeIds);

  expect(getCachedAttempt(await launchApp()) !== undefined).toBe(expected);
});
