import assert from 'node:assert/strict';
import { test } from 'node:test';

import { executeSql } from '../bench/support/database.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { startSmtpSink } from '../bench/support/smtpSink.mjs';
import { createEmptyDatabase, startTestServer } from './support/fixtures.mjs';
import { registerAccount, requestResetCode } from './support/requests.mjs';

const databaseUrl = await createEmptyDatabase();
const smtpSink = await startSmtpSink();
const server = await startTestServer(databaseUrl, { SMTP_URL: smtpSink.url });

/** Sends a mail that the SMTP server refuses once, and waits until no job remains to run. */
async function sendRefusedMail(replyCode) {
  const { email } = await registerAccount(server);
  smtpSink.recipientReplies.push(`${replyCode} <${email}>: Recipient address rejected\r\n`);
  await requestResetCode(server, email);
  const query = "SELECT id FROM apalis.jobs WHERE status <> 'Done'";
  await waitUntil(async () => (await executeSql(databaseUrl, query)) === '');
  return email;
}

test('a mail refused with 450 is sent again', async () => {
  const email = await sendRefusedMail(450);

  assert.ok(smtpSink.recipients.includes(email));
});

test('a mail refused with 550 is not sent again', async () => {
  const email = await sendRefusedMail(550);

  assert.ok(!smtpSink.recipients.includes(email));
});

test('the log of a refused mail holds the reply code and not the address', async () => {
  const email = await sendRefusedMail(553);

  assert.match(server.readLog(), /"reply_code":553/);
  assert.ok(!server.readLog().includes(email));
});
