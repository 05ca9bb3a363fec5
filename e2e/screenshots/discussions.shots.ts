import { createAccount, launchApp, launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import {
  confirmDialog,
  createReply,
  createThread,
  getThreadCard,
  openThread,
  openThreadList,
  selectPostOption,
  sendReply,
} from '../support/discussions';
import { fillField } from '../support/forms';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { createTheme, CURRENT_THEME } from '../support/themes';

const SEEDED_CASE_TITLE = 'Dabigatran capsules in a pill organiser';

test('themes, threads and a thread', async ({ page }) => {
  await launchWithAccount(page);
  await selectTab(page, 'Discussions');
  await getText(page, /^Posts are peers/).waitFor();
  await captureScreen(page, 'discussions-themes');
  await openThreadList(page, CURRENT_THEME);
  await getThreadCard(page, SEEDED_CASE_TITLE).waitFor();
  await captureScreen(page, 'discussions-threads');
  await getThreadCard(page, SEEDED_CASE_TITLE).click();
  await captureScreen(page, 'discussions-thread');
  await goOffline(page);
  await sendReply(page, 'We add a reminder card to the organiser.');
  await captureScreen(page, 'discussions-thread-offline');
});

test('report and block', async ({ page }) => {
  await launchWithAccount(page);
  await openThread(page, CURRENT_THEME, SEEDED_CASE_TITLE);
  await pressButton(page, 'Options for the post by Noor L.');
  await captureScreen(page, 'discussions-menu');
  await pressButton(page, /^Report/);
  // Acting on the bottom sheet while it grows would scroll its container.
  await expect(getButton(page, 'Send report')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Unsafe advice' }).click();
  await captureScreen(page, 'discussions-report');
  await pressButton(page, 'Cancel');
  await selectPostOption(page, 'Block', 'Camille R.');
  await captureScreen(page, 'discussions-block');
  await confirmDialog(page, 'Block');
  await selectTab(page, 'Account');
  await pressButton(page, 'Blocked members');
  await getText(page, /is blocked$/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'discussions-blocked');
  await pressButton(page, 'Unblock');
  await captureScreen(page, 'discussions-blocked-empty');
});

test('new post', async ({ page }) => {
  await launchWithAccount(page);
  await openThreadList(page, CURRENT_THEME);
  await pressButton(page, 'New post');
  await pressButton(page, 'Post');
  await captureScreen(page, 'discussions-form-invalid');
  await page.getByRole('radio', { name: 'Case' }).click();
  await fillField(page, 'Title', 'Apixaban before a dental extraction');
  await fillField(page, 'Details', 'The dentist asked for a five-day pause. What do you advise?');
  await pressButton(page, 'Post');
  await captureScreen(page, 'discussions-form-case');
  await mockResponse(
    page,
    '/threads',
    { code: 'rate_limited', message: '', retryAfterSeconds: 700 },
    429,
  );
  await pressButton(page, 'I confirm');
  await captureScreen(page, 'discussions-form-limit');
});

test('loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/discussions');
  await launchWithAccount(page);
  await selectTab(page, 'Discussions');
  await captureScreen(page, 'discussions-themes-loading');
  await failRequests(page, '/discussions');
  await page.reload();
  await selectTab(page, 'Discussions');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'discussions-themes-error');
  await mockResponse(page, '/discussions', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'discussions-themes-empty');
});

test('threads, empty, loading and failed', async ({ page }) => {
  const theme = await createTheme(page);
  await launchWithAccount(page);
  await openThreadList(page, theme);
  await captureScreen(page, 'discussions-threads-empty');
  await stallRequests(page, '/threads?*');
  await selectTab(page, 'Cases');
  await captureScreen(page, 'discussions-threads-loading');
  await failRequests(page, '/threads?*');
  await selectTab(page, 'Questions');
  await captureScreen(page, 'discussions-threads-error');
});

test('locked', async ({ page }) => {
  await launchWithAccount(page, { subscription: null });
  await selectTab(page, 'Discussions');
  await captureScreen(page, 'discussions-locked');
  await launchWithAccount(page, { subscription: 'expired' });
  await openThread(page, CURRENT_THEME, 'Counselling on missed doses');
  await captureScreen(page, 'discussions-lapsed');
});

test('long text, hidden and deleted', async ({ page }) => {
  const theme = await createTheme(page, {
    title: 'Angiotensin receptor-neprilysin inhibitors in heart failure',
  });
  const trainer = await createAccount(page, {
    role: 'trainer',
    displayName: 'Marie-Christine de la Rochefoucauld-Roy',
  });
  const hiddenThread = await createThread(await createAccount(page), theme);
  await trainer.callApi('POST', '/reports', { postId: hiddenThread.id, reason: 'spam' });
  await trainer.callApi('PUT', `/staff/reports/${hiddenThread.id}`, { state: 'hidden' });
  const thread = await createThread(trainer, theme, {
    title:
      'How do you make sure that the washout after an ACE inhibitor is respected when a patient goes home at the weekend?',
    body: 'Our discharge letter says ≥ 36 h, but the old box is often still at home.\n\nDo you ask for it back?',
  });
  await launchApp(page, trainer);
  await openThreadList(page, theme);
  await captureScreen(page, 'discussions-threads-long');
  await getThreadCard(page, 'Removed by moderator').click();
  await captureScreen(page, 'discussions-thread-hidden');
  await pressButton(page, 'Back');
  for (let index = 0; index < 10; index++) {
    await createReply(trainer, thread, 'We phone the community pharmacy before discharge.');
  }
  await getThreadCard(page, thread.title).click();
  await captureScreen(page, 'discussions-thread-long');
  await getButton(page, 'Options for your post').first().click();
  await pressButton(page, 'Edit');
  await captureScreen(page, 'discussions-edit-thread');
  await pressButton(page, 'Close');
  await getButton(page, 'Options for your post').nth(1).click();
  await pressButton(page, 'Edit');
  await captureScreen(page, 'discussions-edit-reply');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await mockResponse(page, '/threads/*', { code: 'not_found', message: '' }, 404);
  await getThreadCard(page, thread.title).click();
  await captureScreen(page, 'discussions-thread-deleted');
});
