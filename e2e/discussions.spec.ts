import { buildReply } from '../test/discussionFixtures';
import { launchWithAccount } from './support/accounts';
import { getButton, getText, pressButton } from './support/actions';
import {
  confirmDialog,
  createDiscussion,
  createReply,
  getReplyInput,
  getThreadCard,
  openThread,
  openThreadList,
  selectPostOption,
  sendReply,
  SHARED_THEME,
} from './support/discussions';
import { fillField } from './support/forms';
import { mockResponse } from './support/network';
import { openSheet } from './support/sheets';
import { expect, test } from './support/test';
import { createTheme, CURRENT_THEME } from './support/themes';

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
    const { thread } = await createDiscussion(page);
    await launchWithAccount(page, { subscription: 'expired' });
    await openThreadList(page, SHARED_THEME);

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
  const { thread } = await createDiscussion(page);
  await createReply(await launchWithAccount(page), thread, 'First wording');
  await openThread(page, SHARED_THEME, thread.title);

  await selectPostOption(page, 'Edit');
  await fillField(page, 'Your reply', markup);
  await pressButton(page, 'Save');

  await expect(getText(page, /· edited$/)).toBeVisible();
  await expect(getText(page, markup)).toBeVisible();
});

test('the list scrolls to the new reply of the author', async ({ page }) => {
  const { author, thread } = await createDiscussion(page);
  for (let index = 0; index < 18; index++) {
    await createReply(author, thread, `Reply ${index}`);
  }
  await launchWithAccount(page);
  await openThread(page, SHARED_THEME, thread.title);
  await expect(getText(page, 'Reply 0')).toBeVisible();

  await sendReply(page, 'My own reply');

  await expect(getReplyInput(page)).toHaveValue('');
  await expect(getText(page, 'My own reply')).toBeInViewport();
});

test('a thread of 1,000 replies mounts a bounded number of rows', async ({ page }) => {
  const { thread } = await createDiscussion(page);
  const items = Array.from({ length: 1000 }, (_, index) =>
    buildReply({ id: `reply-${index}`, body: `Reply ${index}` }),
  );
  await mockResponse(page, '/threads/*/replies?*', { items, nextCursor: null });
  await launchWithAccount(page);
  await openThread(page, SHARED_THEME, thread.title);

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
