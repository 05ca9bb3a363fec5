import { randomInt } from 'node:crypto';

import { createAccount, launchApp, launchWithAccount } from './support/accounts';
import { getButton, getText, pressButton } from './support/actions';
import {
  getContactField,
  openAccountRow,
  sendMessageThroughApi,
  sendReplyThroughApi,
  TRAINER_ACCOUNT,
} from './support/messages';
import { getOption, openQuiz, readQuestion } from './support/quiz';
import { expect, test } from './support/test';
import { CURRENT_THEME } from './support/themes';

const MESSAGE = 'Does this hold when CrCl <30 mL/min?';
const REPLY = 'No: <b>check</b> the dose first.';

test(
  'a message reaches the inbox with its question, and the reply arrives live',
  { tag: '@acceptance-09' },
  async ({ page, secondPage: trainerPage }) => {
    const displayName = `Learner ${randomInt(100_000, 1_000_000)}`;
    await launchWithAccount(page, { displayName });
    await openQuiz(page, CURRENT_THEME);
    const question = await readQuestion(page, CURRENT_THEME.synthesis);
    await launchWithAccount(trainerPage, TRAINER_ACCOUNT);
    await openAccountRow(trainerPage, /^Inbox/);

    await pressButton(page, 'Contact trainer');
    await getContactField(page).fill(MESSAGE);
    await pressButton(page, 'Send');
    await expect(page.getByRole('dialog')).toBeHidden();

    const inboxCard = getButton(trainerPage, new RegExp(displayName));
    await expect(inboxCard).toContainText(MESSAGE);
    await expect(inboxCard).toContainText(`${CURRENT_THEME.title} · Synthesis`);
    await expect(inboxCard).toContainText(question.stem);

    await pressButton(page, 'Close');
    await openAccountRow(page, /^My messages/);
    await pressButton(page, /Awaiting reply/);
    await expect(getText(page, / · Sent$/)).toBeVisible();
    await inboxCard.click();
    await expect(getText(page, / · Read$/)).toBeVisible();

    await trainerPage.getByLabel('Write a reply').fill(REPLY);
    await pressButton(trainerPage, 'Send');
    await expect(getText(page, REPLY)).toBeVisible();
  },
);

test('cancelling Contact trainer keeps the selection and the draft', async ({ page }) => {
  await launchWithAccount(page);
  await openQuiz(page, CURRENT_THEME);
  const question = await readQuestion(page, CURRENT_THEME.synthesis);
  const option = getOption(page, question, question.options[0]);
  await option.click();
  await pressButton(page, 'Contact trainer');
  await getContactField(page).pressSequentially(MESSAGE);

  await pressButton(page, 'Cancel');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(option).toBeChecked();
  await pressButton(page, 'Contact trainer');
  await expect(getContactField(page)).toHaveValue(MESSAGE);
});

test('a reply missed while the token was expired appears once after reconnection', async ({
  page,
}) => {
  const learner = await createAccount(page);
  const trainer = await createAccount(page, TRAINER_ACCOUNT);
  const message = await sendMessageThroughApi(learner, CURRENT_THEME, MESSAGE);
  const { accessToken } = learner.tokens;
  let isTokenExpired = false;
  let connectedSocket;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) =>
      server.send(isTokenExpired ? frame.replace(accessToken, 'expired') : frame),
    );
    server.onMessage((frame) => {
      if (frame.startsWith('40')) {
        connectedSocket = socket;
      }
      // Dropping every event leaves the refetch after reconnection as the only source of the reply.
      if (!frame.startsWith('42')) {
        socket.send(frame);
      }
    });
  });
  await launchApp(page, learner);
  await expect.poll(() => connectedSocket !== undefined).toBe(true);
  await openAccountRow(page, /^My messages/);
  await pressButton(page, /Awaiting reply/);
  await expect(getText(page, MESSAGE)).toBeVisible();
  await sendReplyThroughApi(trainer, message, REPLY);

  isTokenExpired = true;
  await connectedSocket.close();

  await expect(getText(page, REPLY)).toHaveCount(1);
  await expect(getText(page, MESSAGE)).toHaveCount(1);
});
