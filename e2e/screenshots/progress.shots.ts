import { buildProgress, buildTimeline } from '../../test/progressFixtures';
import { createAccount, launchApp, launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { completeQuizThroughApi } from '../support/quiz';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { CURRENT_THEME } from '../support/themes';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

test('progress, history and learning record', async ({ page }) => {
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await selectTab(page, 'Progress');
  await getText(page, 'Scores over time').waitFor();
  await captureScreen(page, 'progress');
  await goOffline(page);
  await page.reload();
  await selectTab(page, 'Progress');
  await captureScreen(page, 'progress-offline');
  await scrollToHeading(page, 'History');
  await captureScreen(page, 'progress-history');
  await pressButton(page, /Learning record/);
  await captureScreen(page, 'progress-record');
});

test('progress, one attempt', async ({ page }) => {
  const account = await createAccount(page);
  await completeQuizThroughApi(account, CURRENT_THEME, 3);
  await launchApp(page, account);
  await selectTab(page, 'Progress');
  await getText(page, 'Scores over time').waitFor();
  await captureScreen(page, 'progress-one-attempt');
});

test('progress, 1,000 attempts', async ({ page }) => {
  // A rising trend with deterministic noise.
  const timeline = buildTimeline(
    Array.from({ length: 1000 }, (_, index) =>
      Math.round(50 + index / 35 + 14 * Math.sin(index ** 2) + 7 * Math.sin(index / 60)),
    ),
  );
  const totals = {
    cumulativeScore: 31_600,
    quizCount: 400,
    validatedCount: 312,
    attemptCount: 1000,
  };
  await mockResponse(page, '/progress', buildProgress({ ...totals, improvementRate: 1250 }));
  await mockResponse(page, '/progress/timeline', timeline);
  await mockResponse(page, '/progress/history', {
    items: timeline.slice(-20).reverse(),
    nextCursor: null,
  });
  await launchWithAccount(page);
  await selectTab(page, 'Progress');
  await getText(page, 'Scores over time').waitFor();
  await captureScreen(page, 'progress-large-totals');
  await selectTab(page, 'All attempts');
  await scrollToHeading(page, 'Scores over time');
  await captureScreen(page, 'progress-1000-attempts');
});

test('progress, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/progress');
  await launchWithAccount(page);
  await selectTab(page, 'Progress');
  await captureScreen(page, 'progress-loading');
  await failRequests(page, '/progress');
  await page.reload();
  await selectTab(page, 'Progress');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'progress-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await getButton(page, 'See the quizzes').waitFor();
  await captureScreen(page, 'progress-empty');
});
