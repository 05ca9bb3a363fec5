import { buildReply } from '../test/discussionFixtures';
import { createAccount, launchApp, launchWithAccount } from './support/accounts';
import { getButton, getText, pressButton, selectTab } from './support/actions';
import {
  confirmDialog,
  createReply,
  createThread,
  getReplyInput,
  getThreadCard,
  openThread,
  openThreadList,
  selectPostOption,
  sendReply,
} from './support/discussions';
import { fillField } from './support/forms';
import { failRequests, goOffline, goOnline, mockResponse } from './support/network';
import { openSheet } from './support/sheets';
import { expect, test } from './support/test';
import { createTheme, CURRENT_THEME } from './support/themes';

/** A new theme with one thread by Noor L. */
async function createDiscussion(page) {
  const theme = await createTheme(page);
  const author = await createAccount(page, { displayName: 'Noor L.' });
  return { theme, author, thread: await createThread(author, theme) };
}

test(
  'a deleted case and its replies are gone for other users',
  { tag: '@acceptance-10' },
  async ({ page, secondPage }) => {
    const theme = await createTheme(page);
    await launchWithAccount(page);
    await openThreadList(page, theme);
    await expect(getText(page, 'No posts yet')).toBeVisible();
    await pressButton(page, 'New post');
    await page.getByRole('radio', { name: 'Case' }).click();
    await fillField(page, 'Title', 'Capsules in an organiser');
    await fillField(page, 'Details', 'How do you handle the moisture warning?');
    await pressButton(page, 'Post');
    await pressButton(page, 'I confirm');
    await expect(getText(page, 'No replies yet')).toBeVisible();
    await launchWithAccount(secondPage);
    await openThread(secondPage, theme, 'Capsules in an organiser');
    await sendReply(secondPage, 'We keep the blister sealed.');
    await expect(getText(secondPage, '1 reply')).toBeVisible();
    await pressButton(secondPage, 'Back');
    await expect(getThreadCard(secondPage, '1 reply')).toBeVisible();

    await selectPostOption(page, 'Delete');
    await confirmDialog(page, 'Delete');

    await expect(getText(page, 'No posts yet')).toBeVisible();
    await getThreadCard(secondPage, 'Capsules in an organiser').click();
    await expect(getText(secondPage, 'This thread is no longer available')).toBeVisible();
    await pressButton(secondPage, 'Go back');
    await expect(getText(secondPage, 'No posts yet')).toBeVisible();
  },
);

test(
  'a lapsed subscriber reads, and the post buttons lead to the Paywall',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const { theme, thread } = await createDiscussion(page);
    await launchWithAccount(page, { subscription: 'expired' });
    await openThreadList(page, theme);

    await pressButton(page, 'New post');
    await expect(getButton(page, 'Restore purchases')).toBeVisible();
    await pressButton(page, 'Close');

    await getThreadCard(page, thread.title).click();
    await expect(getText(page, thread.body)).toBeVisible();
    await pressButton(page, 'Subscribe to reply');
    await expect(getButton(page, 'Restore purchases')).toBeVisible();
  },
);

test('Back returns from a discussion to the sheet that opened it', async ({ page }) => {
  await launchWithAccount(page);
  await openSheet(page, CURRENT_THEME);
  await pressButton(page, 'Discuss theme');
  await expect(getButton(page, 'New post')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Discuss theme')).toBeVisible();
});

test('markup in an edited reply shows as text', async ({ page }) => {
  const markup = '<b>CrCl <30</b> &amp; **5*2 mg** then 3*4 mg';
  const { theme, thread } = await createDiscussion(page);
  await createReply(await launchWithAccount(page), thread, 'First wording');
  await openThread(page, theme, thread.title);

  await selectPostOption(page, 'Edit');
  await fillField(page, 'Your reply', markup);
  await pressButton(page, 'Save');

  await expect(getText(page, /· edited$/)).toBeVisible();
  await expect(getText(page, markup)).toBeVisible();
});

test('a reply written offline is kept across a restart', async ({ page }) => {
  const { theme, thread } = await createDiscussion(page);
  await launchWithAccount(page);
  await openThread(page, theme, thread.title);
  await goOffline(page);

  await sendReply(page, 'Cockcroft-Gault.');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await goOnline(page);
  await page.reload();

  await openThread(page, theme, thread.title);
  await expect(getReplyInput(page)).toHaveValue('Cockcroft-Gault.');
});

test('a reply whose response was lost is posted once, with its later edit', async ({ page }) => {
  const { theme, author, thread } = await createDiscussion(page);
  await launchApp(page, author);
  await openThread(page, theme, thread.title);
  await page.route('**/api/threads/*/replies', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendReply(page, '50 mg');
  await expect(page.getByRole('alert')).toBeVisible();

  await failRequests(page, '/threads/*/replies?*');
  await page.reload();
  await openThread(page, theme, thread.title);
  await sendReply(page, '5 mg');

  await expect(getReplyInput(page)).toHaveValue('');
  const { items } = await author.callApi('GET', `/threads/${thread.id}/replies`);
  expect(items).toMatchObject([{ body: '5 mg' }]);
});

for (const [description, replyCount] of [
  ['one page', 18],
  ['several pages', 45],
]) {
  test(`the author sees a new reply at once in a thread of ${description}`, async ({ page }) => {
    const { theme, thread } = await createDiscussion(page);
    const peers = await Promise.all([1, 2, 3].map(() => createAccount(page)));
    for (let index = 0; index < replyCount; index++) {
      await createReply(peers[index % peers.length], thread, `Reply ${index}`);
    }
    await launchWithAccount(page);
    await openThread(page, theme, thread.title);
    await expect(getText(page, 'Reply 0')).toBeVisible();

    await sendReply(page, 'My own reply');

    await expect(getReplyInput(page)).toHaveValue('');
    await expect(getText(page, 'My own reply')).toBeInViewport();
  });
}

test('a thread of 1,000 replies mounts a bounded number of rows', async ({ page }) => {
  const { theme, thread } = await createDiscussion(page);
  const items = Array.from({ length: 1000 }, (_, index) =>
    buildReply({ id: `reply-${index}`, body: `Reply ${index}` }),
  );
  await mockResponse(page, '/threads/*/replies?*', { items, nextCursor: null });
  await launchWithAccount(page);
  await openThread(page, theme, thread.title);

  await getText(page, 'Reply 0').hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1000);
        return page.getByText(/^Reply 1\d\d$/).count();
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(0);

  await expect.poll(() => page.getByText(/^Reply \d+$/).count()).toBeLessThan(80);
});

test('the posts of a blocked member disappear until the member is unblocked', async ({ page }) => {
  const { theme, thread } = await createDiscussion(page);
  await launchWithAccount(page);
  await openThread(page, theme, thread.title);

  await selectPostOption(page, 'Block', 'Noor L.');
  await confirmDialog(page, 'Block');
  await expect(getText(page, 'No posts yet')).toBeVisible();

  await selectTab(page, 'Account');
  await pressButton(page, 'Blocked members');
  await pressButton(page, 'Unblock');
  await expect(getText(page, 'No blocked members')).toBeVisible();
  await pressButton(page, 'Back');
  await selectTab(page, 'Discussions');
  await expect(getThreadCard(page, thread.title)).toBeVisible();
});
