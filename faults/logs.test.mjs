import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { callApi } from '../bench/support/api.mjs';
import { executeSql } from '../bench/support/database.mjs';
import { buildId, createToken } from '../bench/support/dataset.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { startSmtpSink } from '../bench/support/smtpSink.mjs';
import { connectSocket } from '../bench/support/socket.mjs';
import { createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { PASSWORD, registerAccount, requestResetCode, sendRequest } from './support/requests.mjs';

const REPLIES_PATH = `/threads/${buildId(1)}/replies`;

const databaseUrl = await createSeededDatabase();
const smtpSink = await startSmtpSink();
const server = await startTestServer(databaseUrl, { SMTP_URL: smtpSink.url, RUST_LOG: 'debug' });
const learnerToken = createToken(1);

/** Checks that `route` was logged, and that none of `secrets` was. */
function assertLogOmits(route, secrets) {
  const lines = server.readLog().split('\n');
  assert.ok(
    lines.some((line) => line.includes(`"route":"${route}"`)),
    `${route} was not logged`,
  );
  assert.deepEqual(
    lines.filter((line) => secrets.some((secret) => line.includes(secret))),
    [],
  );
}

test('signing in logs no address, password or token', async () => {
  const { email, accessToken, refreshToken } = await registerAccount(server);

  await callApi(server, null, 'POST', '/auth/login', { email, password: PASSWORD });
  await sendRequest(server, null, 'POST', '/auth/login', { email, password: 'incorrect-secret' });
  await callApi(server, accessToken, 'GET', '/account');
  await callApi(server, null, 'POST', '/auth/refresh', { refreshToken });

  assertLogOmits('/auth/refresh', [email, PASSWORD, 'incorrect-secret', accessToken, refreshToken]);
});

test('a password reset logs no address, code or password', async () => {
  const { email } = await registerAccount(server);
  await requestResetCode(server, email);
  await waitUntil(() => smtpSink.recipients.includes(email));
  const [code] = smtpSink.lastMessage.match(/(?<=\s)\d{8}(?=[\s.])/);
  const reset = { email, code, newPassword: 'replacement-secret' };

  await callApi(server, null, 'POST', '/auth/password-reset/confirm', reset);

  assertLogOmits('/auth/password-reset/confirm', Object.values(reset));
});

test('a socket logs no token', async () => {
  await connectSocket(server, learnerToken);

  assertLogOmits('/socket.io/', [learnerToken]);
});

test('a post, a message and a search log no text', async () => {
  const body = 'confidential-text';
  const message = { id: randomUUID(), quizId: buildId(1), body };

  await callApi(server, learnerToken, 'POST', REPLIES_PATH, { id: randomUUID(), body });
  await callApi(server, learnerToken, 'POST', '/messages', message);
  await callApi(server, learnerToken, 'GET', `/sheets/search?text=${body}`);

  assertLogOmits('/sheets/search', [body]);
});

test('a database error logs no text of the failing row', async () => {
  const reply = { id: randomUUID(), body: 'text-of-failing-row' };
  await executeSql(databaseUrl, `ALTER TABLE posts ADD CHECK (body <> '${reply.body}')`);

  const { status } = await sendRequest(server, learnerToken, 'POST', REPLIES_PATH, reply);

  assert.equal(status, 500);
  assertLogOmits('/threads/{id}/replies', [reply.body]);
});
