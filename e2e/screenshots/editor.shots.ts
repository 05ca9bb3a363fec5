import { createAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import {
  formatAiken,
  getField,
  launchEditor,
  openContent,
  openThemeEditor,
  saveSheetThroughApi,
} from '../support/editor';
import { failRequests, goOffline, goOnline, mockResponse, stallRequests } from '../support/network';
import { answerQuestion } from '../support/quiz';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { createTheme, CURRENT_THEME, getThemeId } from '../support/themes';

const DRAFT_THEME = { title: 'SGLT2 inhibitors' };

test('sample draft', async ({ page }) => {
  await launchEditor(page);
  await getText(page, DRAFT_THEME.title).waitFor();
  await captureScreen(page, 'editor-list');
  await openThemeEditor(page, DRAFT_THEME);
  await captureScreen(page, 'editor-theme');
  await pressButton(page, /^Practical Q4/);
  await captureScreen(page, 'editor-question');
  await pressButton(page, 'Done');
  await pressButton(page, /^Synthesis quiz \d/);
  await captureScreen(page, 'editor-quiz');
  await pressButton(page, 'Back');
  await pressButton(page, /^Summary sheet \d/);
  await captureScreen(page, 'editor-sheet-text');
  await selectTab(page, 'References');
  await captureScreen(page, 'editor-sheet-references');
  await selectTab(page, 'Preview');
  await captureScreen(page, 'editor-sheet-preview');
});

test('new theme and import', async ({ page }) => {
  await launchEditor(page);
  await pressButton(page, 'New theme');
  await getField(page, 'Title').fill(
    'Glucagon-like peptide-1 receptor agonists: shortages and counterfeit pens',
  );
  await pressButton(page, 'Create theme');
  await captureScreen(page, 'editor-new-theme');
  await pressButton(page, 'Next year');
  await page.getByRole('radio', { name: /Free/ }).last().click();
  await pressButton(page, 'Create theme');
  await captureScreen(page, 'editor-theme-empty');
  await pressButton(page, /^Synthesis quiz 0/);
  await captureScreen(page, 'editor-quiz-empty');
  await pressButton(page, 'Paste');
  await captureScreen(page, 'editor-import');
  const text = formatAiken(CURRENT_THEME.synthesis);
  await getField(page, 'Questions in Aiken format').fill(text.replace(/ANSWER: .*/, 'ANSWER: H'));
  await pressButton(page, 'Check questions');
  await captureScreen(page, 'editor-import-error');
  await getField(page, 'Questions in Aiken format').fill(text);
  await pressButton(page, 'Check questions');
  await captureScreen(page, 'editor-import-review');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add question');
  await pressButton(page, 'Done');
  await getText(page, 'Saved').waitFor();
  await captureScreen(page, 'editor-quiz-incomplete');
});

test('offline edit and conflict', async ({ page }) => {
  const theme = await createTheme(page);
  const otherTrainer = await createAccount(page, { role: 'trainer' });
  await launchEditor(page);
  await openThemeEditor(page, theme);
  await captureScreen(page, 'editor-theme-published');
  await pressButton(page, /^Summary sheet \d/);
  await goOffline(page);
  await getField(page, 'Sheet text').fill('## Monitoring\nCheck renal function every year.');
  await captureScreen(page, 'editor-offline');
  await saveSheetThroughApi(
    otherTrainer,
    getThemeId(theme),
    '## Monitoring\nCheck renal function every 6 months.',
  );
  await goOnline(page);
  await getButton(page, 'Compare and choose').waitFor();
  await captureScreen(page, 'editor-conflict-notice');
  await pressButton(page, 'Compare and choose');
  await selectTab(page, 'Theirs');
  await captureScreen(page, 'editor-conflict');
  await pressButton(page, 'Keep their version');
  await selectTab(page, 'Preview');
  await page.getByRole('switch').click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'editor-publish');
});

test('preview, details and withdrawal', async ({ page }) => {
  const theme = await createTheme(page, { practical: CURRENT_THEME.synthesis.slice(0, 1) });
  await launchEditor(page);
  await openThemeEditor(page, theme);
  await pressButton(page, 'Preview');
  await captureScreen(page, 'editor-preview-menu');
  await pressButton(page.getByRole('dialog'), /^Practical quiz/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await answerQuestion(page, theme.practical, true);
  await captureScreen(page, 'editor-preview');
  await pressButton(page, 'See result');
  await captureScreen(page, 'editor-preview-result');
  await pressButton(page, 'Back to the editor');
  await pressButton(page, 'Edit title, category and week');
  await captureScreen(page, 'editor-details');
  await pressButton(page, 'Save');
  await pressButton(page, 'Withdraw from learners');
  await captureScreen(page, 'editor-withdraw');
  await pressButton(page, 'Withdraw');
  await getText(page, 'Withdrawn').waitFor();
  await captureScreen(page, 'editor-theme-withdrawn');
});

test('loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/staff/themes/*');
  await launchEditor(page);
  await openThemeEditor(page, DRAFT_THEME);
  await captureScreen(page, 'editor-theme-loading');
  await failRequests(page, '/staff/themes/*');
  await pressButton(page, 'Back');
  await openThemeEditor(page, CURRENT_THEME);
  await captureScreen(page, 'editor-theme-error');
  await stallRequests(page, '/staff/themes');
  await page.reload();
  await openContent(page);
  await captureScreen(page, 'editor-list-loading');
  await failRequests(page, '/staff/themes');
  await mockResponse(page, '/staff/weeks/next', {
    weekStart: '2027-01-11',
    weekOffset: 1,
    theme: null,
  });
  await page.reload();
  await openContent(page);
  await captureScreen(page, 'editor-list-error');
  await mockResponse(page, '/staff/themes', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'editor-list-empty');
});
