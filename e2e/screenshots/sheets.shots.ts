import { launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { getSheetRow, isSheetSaved, openSheet, searchSheets, TENTH_THEME } from '../support/sheets';
import { expect, test } from '../support/test';
import { createTheme, CURRENT_THEME, SEED_THEMES } from '../support/themes';

const SHEET_PATHS = '/sheets{*,/*}';

const FORMATTED_SHEET = `## Monitoring

### Before each cycle

Withhold if neutrophils <1.5 × 10^{9}/L. Check vitamin B_{12}, C_{max} and HbA_{1c}; clearance scales with kg^{0.75}.
See the [product information](https://example.org/smpc).

9. Confirm the **weekly** dose.
   - CrCl ≥ 60 mL/min
   - No interacting medicine
10. Record the result.

> [!NOTE]
> Doses are in mg/m^{2}.
> - Round down to the nearest tablet.`;

test('sheets, search and bookmarks', async ({ page }) => {
  await launchWithAccount(page);
  await selectTab(page, 'Sheets');
  await selectTab(page, 'Bookmarks');
  await getText(page, 'No bookmarks yet').waitFor();
  await captureScreen(page, 'sheets-no-bookmarks');
  await pressButton(page, 'Show all sheets');
  await getSheetRow(page, CURRENT_THEME).waitFor();
  await captureScreen(page, 'sheets');
  await searchSheets(page, 'renal func');
  await getText(page, 'function').first().waitFor();
  await captureScreen(page, 'sheets-search');
  await searchSheets(page, 'zolpidemm');
  await getText(page, /^No sheet matches/).waitFor();
  await captureScreen(page, 'sheets-no-match');
});

test('sheet, online and offline', async ({ page }) => {
  await launchWithAccount(page);
  await openSheet(page, CURRENT_THEME);
  await captureScreen(page, 'sheet');
  await pressButton(page, 'Add bookmark');
  await page.getByRole('cell').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'sheet-wide-table');
  await getButton(page, 'Discuss theme').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sheet-bibliography');
  await expect.poll(() => isSheetSaved(page, TENTH_THEME)).toBe(true);
  await failRequests(page, SHEET_PATHS);
  await page.reload();
  await selectTab(page, 'Sheets');
  await captureScreen(page, 'sheets-unreachable');
  await goOffline(page);
  await captureScreen(page, 'sheets-offline');
  await getSheetRow(page, CURRENT_THEME).click();
  await captureScreen(page, 'sheet-offline');
});

test('sheets, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, SHEET_PATHS);
  await launchWithAccount(page);
  await selectTab(page, 'Sheets');
  await captureScreen(page, 'sheets-loading');
  await failRequests(page, SHEET_PATHS);
  await page.reload();
  await selectTab(page, 'Sheets');
  await captureScreen(page, 'sheets-error');
  await mockResponse(page, '/sheets*', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'sheets-empty');
  await goOffline(page);
  await captureScreen(page, 'sheets-nothing-saved');
});

test('sheet, loading, failed and withdrawn', async ({ page }) => {
  await stallRequests(page, '/sheets/*-*');
  await launchWithAccount(page);
  await openSheet(page, CURRENT_THEME);
  await captureScreen(page, 'sheet-loading');
  await failRequests(page, '/sheets/*-*');
  await pressButton(page, 'Back');
  await openSheet(page, SEED_THEMES[1]);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sheet-error');
  await mockResponse(page, '/sheets/*-*', { code: 'not_found', message: '' }, 404);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'sheet-withdrawn');
});

test('sheet, long text and locked quizzes', async ({ page }) => {
  const theme = await createTheme(page, {
    title: 'Sulfamethoxazole with methotrexate in older adults with chronic kidney disease',
    sheet: FORMATTED_SHEET,
  });
  await launchWithAccount(page, { subscription: null });
  await openSheet(page, theme);
  await getText(page, 'Monitoring').waitFor();
  await captureScreen(page, 'sheet-long-text');
  await getButton(page, 'Discuss theme').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sheet-locked');
});
