import { TOKEN_STORAGE_KEY } from '../dev/preview/browserTokenStorage';
import { createAccount, launchApp, launchWithAccount } from './support/accounts';
import { getText, pressButton, selectTab } from './support/actions';
import { failRequests, goOffline } from './support/network';
import { completeQuizThroughApi } from './support/quiz';
import { getSheetRow, isSheetSaved, openSheet, searchSheets, TENTH_THEME } from './support/sheets';
import { expect, test } from './support/test';
import { createTheme, CURRENT_THEME } from './support/themes';

test('a prefix finds a medicine in the body of a sheet, without a subscription', async ({
  page,
}) => {
  await launchWithAccount(page, { subscription: null });
  await selectTab(page, 'Sheets');

  await searchSheets(page, 'ÍDARU');
  await getText(page, /^Idarucizumab reverses dabigatran/).click();

  await expect(page.getByRole('heading', { name: 'Doses in atrial fibrillation' })).toBeVisible();
});

test('a wide table keeps the medicine’s name in view while it scrolls', async ({ page }) => {
  await launchWithAccount(page);
  await openSheet(page, CURRENT_THEME);
  const cells = page.getByRole('row').last().getByRole('cell');

  await cells.last().scrollIntoViewIfNeeded();

  await expect(cells.last()).toBeInViewport();
  await expect(cells.first()).toBeInViewport();
});

test('a sheet that was never opened is readable after a cold start in airplane mode @acceptance-11', async ({
  page,
}) => {
  const account = await launchWithAccount(page);
  await expect.poll(() => isSheetSaved(page, TENTH_THEME)).toBe(true);

  await goOffline(page);
  await page.evaluate(
    ([key, tokens]) => localStorage.setItem(key, JSON.stringify(tokens)),
    [TOKEN_STORAGE_KEY, { ...account.tokens, accessToken: 'expired' }],
  );
  await page.reload();
  await openSheet(page, CURRENT_THEME);

  await expect(getText(page, /are given at a fixed dose/)).toBeVisible();
  for (const { citation } of CURRENT_THEME.bibliography) {
    await expect(getText(page, citation)).toBeVisible();
  }
});

test('a bookmark keeps an older sheet readable offline', async ({ page }) => {
  const theme = await createTheme(page);
  await launchWithAccount(page);
  await openSheet(page, theme);
  await pressButton(page, 'Add bookmark');
  await expect.poll(() => isSheetSaved(page, theme)).toBe(true);

  await goOffline(page);
  await page.reload();
  await selectTab(page, 'Sheets');
  await selectTab(page, 'Bookmarks');
  await getSheetRow(page, theme).click();

  await expect(getText(page, theme.sheet)).toBeVisible();
});

test('a second account on the same phone sees none of the first one’s saved data', async ({
  page,
}) => {
  const firstAccount = await createAccount(page);
  await completeQuizThroughApi(firstAccount, await createTheme(page), 2);
  await launchApp(page, firstAccount);
  await selectTab(page, 'Progress');
  await expect(getText(page, 'Scores over time')).toBeVisible();
  await expect.poll(() => isSheetSaved(page, CURRENT_THEME)).toBe(true);

  await failRequests(page, '/{sheets,progress}{*,/*}');
  await launchWithAccount(page);

  await selectTab(page, 'Progress');
  await expect(getText(page, 'We couldn’t load your progress')).toBeVisible();
  await selectTab(page, 'Sheets');
  await expect(getText(page, 'We couldn’t load the sheets')).toBeVisible();
});
