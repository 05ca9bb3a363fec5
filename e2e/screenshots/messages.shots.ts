import { createAccount, launchApp, launchWithAccount } from '../support/accounts';
import { getButton, getText, pressButton, selectTab } from '../support/actions';
import {
  getContactField,
  openAccountRow,
  sendMessageThroughApi,
  sendReplyThroughApi,
  TRAINER_ACCOUNT,
} from '../support/messages';
import { failRequests, goOffline, mockResponse, stallRequests } from '../support/network';
import { answerQuestion, openQuiz } from '../support/quiz';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { CURRENT_THEME } from '../support/themes';

test('contact trainer', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  await pressButton(page, 'Contact trainer');
  // Acting on the bottom sheet while it slides in would scroll its container.
  await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
  await getContactField(page).fill('Is fondaparinux counted as a direct inhibitor?');
  await captureScreen(page, 'messages-contact');
  await goOffline(page);
  await pressButton(page, 'Send');
  await captureScreen(page, 'messages-contact-offline');
});

test('my messages', async ({ page }) => {
  await launchWithAccount(page, { email: 'learner@posolo.test' });
  await openAccountRow(page, /^My messages/);
  await getButton(page, /Proton pump inhibitors/).waitFor();
  await captureScreen(page, 'messages-list');
  await pressButton(page, /Proton pump inhibitors/);
  await getButton(page, 'Send').waitFor();
  await captureScreen(page, 'messages-conversation');
  await goOffline(page);
  await captureScreen(page, 'messages-conversation-offline');
});

test('my messages, loading, failed and empty', async ({ page }) => {
  await stallRequests(page, '/conversations');
  await launchWithAccount(page);
  await openAccountRow(page, /^My messages/);
  await captureScreen(page, 'messages-list-loading');
  await failRequests(page, '/conversations');
  await page.reload();
  await openAccountRow(page, /^My messages/);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'messages-list-error');
  await mockResponse(page, '/conversations', { items: [], nextCursor: null });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'messages-list-empty');
});

test('conversation, loading, failed and locked', async ({ page }) => {
  await launchWithAccount(page, { email: 'lapsed@posolo.test' });
  await openAccountRow(page, /^My messages/);
  await stallRequests(page, '/conversations/*/messages');
  await pressButton(page, /Metformin/);
  await captureScreen(page, 'messages-conversation-loading');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'messages-conversation-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await getButton(page, 'Subscribe to write').waitFor();
  await captureScreen(page, 'messages-conversation-locked');
});

test('conversation, long text', async ({ page }) => {
  const learner = await createAccount(page);
  const trainer = await createAccount(page, TRAINER_ACCOUNT);
  const link = `https://example.org/${'anticoagulation'.repeat(6)}`;
  const message = await sendMessageThroughApi(learner, CURRENT_THEME, `Is this current? ${link}`);
  await sendReplyThroughApi(trainer, message, CURRENT_THEME.practical[0].explanation);
  await launchApp(page, learner);
  await openAccountRow(page, /^My messages/);
  await pressButton(page, new RegExp(CURRENT_THEME.title));
  await page.getByLabel('Write a message').fill('Thank you for the explanation. '.repeat(66));
  await captureScreen(page, 'messages-conversation-long-text');
});

test('inbox', async ({ page }) => {
  // Keeps the seeded message unread.
  await failRequests(page, '/staff/conversations/*/read');
  await launchWithAccount(page, TRAINER_ACCOUNT);
  await openAccountRow(page, /^Inbox/);
  await getText(page, 'To answer').waitFor();
  await captureScreen(page, 'messages-inbox');
  await pressButton(page, /Hugo T\./);
  await getButton(page, 'Mark as answered').waitFor();
  await captureScreen(page, 'messages-inbox-conversation');
  await mockResponse(page, '/staff/conversations', { items: [], nextCursor: null });
  await page.reload();
  await openAccountRow(page, /^Inbox/);
  await captureScreen(page, 'messages-inbox-empty');
});

test('inbox, answered question', async ({ page, secondPage: learnerPage }) => {
  await launchWithAccount(learnerPage, { displayName: 'Noor L.', profession: 'nurse' });
  await openQuiz(learnerPage, CURRENT_THEME);
  await answerQuestion(learnerPage, CURRENT_THEME.synthesis, false);
  await pressButton(learnerPage, 'Contact trainer');
  await getContactField(learnerPage).fill('Why is my answer wrong?');
  await pressButton(learnerPage, 'Send');
  await launchWithAccount(page, TRAINER_ACCOUNT);
  await openAccountRow(page, /^Inbox/);
  await pressButton(page, /Noor L\./);
  await getButton(page, 'Mark as answered').waitFor();
  await captureScreen(page, 'messages-inbox-answered-question');
});

test('notifications, permission denied', async ({ page }) => {
  await launchWithAccount(page);
  await selectTab(page, 'Account');
  await page.evaluate(() => window.fakePush.setPermission('denied'));
  await page.getByRole('switch', { name: 'New theme notifications' }).click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'notifications-denied');
});
