import { launchWithAccount } from '../support/accounts';
import { getText, pressButton, selectTab } from '../support/actions';
import { failRequests, mockResponse, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { CURRENT_THEME } from '../support/themes';

const STATISTICS_PATH = '/staff/themes/*/question-statistics';

const FLAGGED_QUESTION = {
  id: 'question',
  quizKind: 'practical',
  stem: 'Sample stem',
  learnerCount: 1250,
  successPercentage: 20,
  messageCount: 100,
  flagged: true,
  options: [
    { id: 'a', text: '5 mg', correct: true, learnerCount: 250, percentage: 20 },
    { id: 'b', text: '50 mg', correct: false, learnerCount: 1000, percentage: 80 },
  ],
};

const mockQuestions = (page, questions) =>
  mockResponse(page, STATISTICS_PATH, { themeTitle: CURRENT_THEME.title, questions });

test.beforeEach(async ({ page }) => {
  await launchWithAccount(page, { role: 'trainer' });
  await selectTab(page, /^Account/);
  await pressButton(page, /^Content/);
  await pressButton(page, new RegExp(`^${CURRENT_THEME.title} Week of`));
});

test('question statistics, seeded and flagged', async ({ page }) => {
  await pressButton(page, 'Question statistics');
  await getText(page, CURRENT_THEME.synthesis[0].stem).waitFor();
  await captureScreen(page, 'question-statistics');
  await pressButton(page, 'Back');
  await mockQuestions(page, [FLAGGED_QUESTION]);
  await pressButton(page, 'Question statistics');
  await selectTab(page, 'Practical · 1 to check');
  await captureScreen(page, 'question-statistics-flagged');
});

test('question statistics, loading', async ({ page }) => {
  await stallRequests(page, STATISTICS_PATH);
  await pressButton(page, 'Question statistics');
  await captureScreen(page, 'question-statistics-loading');
});

test('question statistics, failed and empty', async ({ page }) => {
  await failRequests(page, STATISTICS_PATH);
  await pressButton(page, 'Question statistics');
  await captureScreen(page, 'question-statistics-error');
  await mockQuestions(page, []);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'question-statistics-empty');
});
