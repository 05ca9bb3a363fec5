import { buildTheme } from '../../test/quizFixtures';
import { launchWithAccount } from '../support/accounts';
import { getText } from '../support/actions';
import { mockResponse } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('render error', async ({ page, consoleErrors }) => {
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await mockResponse(page, '/themes', { items: [buildTheme({ quizzes: null })], nextCursor: null });
  await page.reload();
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
  // React logs the error that the boundary caught.
  consoleErrors.length = 0;
});
