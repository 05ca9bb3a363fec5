import { createAccount, launchWithAccount } from './support/accounts';
import { getText, pressButton, scrollToElement, selectTab } from './support/actions';
import {
  createThread,
  getThreadCard,
  openReports,
  openThread,
  selectPostOption,
} from './support/discussions';
import { expect, test } from './support/test';
import { createTheme } from './support/themes';

async function findReportCard(page, theme) {
  const card = page.getByRole('article').filter({ hasText: theme.title });
  await scrollToElement(page, card);
  return card;
}

test('a reported thread is hidden until the trainer undoes it', async ({
  page,
  secondPage: trainerPage,
}) => {
  const theme = await createTheme(page);
  const thread = await createThread(await createAccount(page, { displayName: 'Noor L.' }), theme);
  await launchWithAccount(page);
  await openThread(page, theme, thread.title);
  await selectPostOption(page, 'Report', 'Noor L.');
  await page.getByRole('radio', { name: 'Patient data' }).click();
  await pressButton(page, 'Send report');
  await expect(getText(page, /^Report sent/)).toBeVisible();

  await launchWithAccount(trainerPage, { role: 'trainer' });
  await openReports(trainerPage);
  await pressButton(await findReportCard(trainerPage, theme), 'Hide');
  await expect(getText(trainerPage, 'Post hidden')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getThreadCard(page, 'Removed by moderator')).toBeVisible();

  await selectTab(trainerPage, 'Hidden');
  await pressButton(await findReportCard(trainerPage, theme), 'Undo hide');
  await expect(getText(trainerPage, /back under Open/)).toBeVisible();
  await getThreadCard(page, 'Removed by moderator').click();
  await expect(getText(page, thread.body)).toBeVisible();
});
