import { launchWithAccount } from './support/accounts';
import { getText, selectTab } from './support/actions';
import { getQuizCard } from './support/quiz';
import { expect, test } from './support/test';
import { CURRENT_THEME, getThemeId, SEED_THEMES } from './support/themes';

test('opting in registers the device', async ({ page }) => {
  await launchWithAccount(page);
  await selectTab(page, 'Account');
  const registration = page.waitForResponse('**/api/devices');

  await page.getByRole('switch', { name: 'New theme notifications' }).click();

  const response = await registration;
  expect([response.request().method(), response.status()]).toEqual(['POST', 204]);
});

test('tapping a notification opens its theme', async ({ page }) => {
  const theme = SEED_THEMES[1];
  await launchWithAccount(page);
  await getQuizCard(page, CURRENT_THEME).waitFor();

  await page.evaluate((themeId) => window.fakePush.tapNotification(themeId), getThemeId(theme));

  await expect(getText(page, theme.bibliography[0].citation)).toBeVisible();
});
