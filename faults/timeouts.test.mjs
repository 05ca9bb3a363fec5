import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, test } from 'node:test';

import { waitUntil } from '../bench/support/server.mjs';
import { startSmtpSink } from '../bench/support/smtpSink.mjs';
import { startCluster } from './support/cluster.mjs';
import { createEmptyDatabase, startTestServer } from './support/fixtures.mjs';
import { countBlockedStatements, holdLock } from './support/locks.mjs';
import { startProxy } from './support/proxy.mjs';
import { registerAccount, requestResetCode, sendRequest } from './support/requests.mjs';

const TOLERANCE_SECONDS = 5;
const UNAVAILABLE = { status: 503, code: 'service_unavailable' };
const REQUEST_HEAD = 'POST /auth/login HTTP/1.1\r\nHost: localhost\r\n';

await startCluster();

/** Returns the value of `promise`, and fails if it takes longer than the server's timeout. */
async function assertResolvesWithin(timeoutSeconds, promise) {
  const startTime = performance.now();
  const value = await promise;
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  assert.ok(elapsedSeconds < timeoutSeconds + TOLERANCE_SECONDS, `took ${elapsedSeconds} s`);
  return value;
}

/** Sends `prefix`, then a byte every 7 s. Returns what the server sends before it disconnects. */
async function sendSlowRequest(server, prefix) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  let response = '';
  socket.on('data', (chunk) => (response += chunk)).write(prefix);
  const timer = setInterval(() => socket.write('a'), 7000);
  await once(socket, 'close').finally(() => clearInterval(timer));
  return response;
}

/** Starts a server on which every authenticated request waits for a lock. */
async function startBlockedServer(environment) {
  const databaseUrl = await createEmptyDatabase();
  const server = await startTestServer(databaseUrl, environment);
  const { accessToken } = await registerAccount(server);
  return {
    server,
    releaseLock: await holdLock(databaseUrl, 'LOCK TABLE sessions'),
    getAccount: () => sendRequest(server, accessToken, 'GET', '/account'),
    waitForBlockedStatements: (count) =>
      waitUntil(async () => (await countBlockedStatements(databaseUrl)) >= count),
  };
}

/** Starts a server whose one mail job waits for an SMTP reply that never comes. */
async function startStalledMailJob() {
  const databaseUrl = await createEmptyDatabase();
  const smtpSink = await startSmtpSink();
  const server = await startTestServer(databaseUrl, { SMTP_URL: smtpSink.url });
  const { email } = await registerAccount(server);
  smtpSink.recipientReplies.push('');
  await requestResetCode(server, email);
  await waitUntil(() => smtpSink.recipientReplies.length === 0);
  return { databaseUrl, smtpSink, server, email };
}

const checkHealth = (server) => sendRequest(server, null, 'GET', '/health');

// These tests mostly wait, so they run concurrently, each on its own server and database.
describe('timeouts', { concurrency: true, timeout: 180_000 }, () => {
  test('a client that sends its headers slowly is disconnected after 30 s', async () => {
    const server = await startTestServer(await createEmptyDatabase());

    const response = await assertResolvesWithin(30, sendSlowRequest(server, REQUEST_HEAD));

    assert.equal(response, '');
  });

  test('a client that sends its body slowly gets 408 after 60 s', async () => {
    const server = await startTestServer(await createEmptyDatabase());
    const headers = `${REQUEST_HEAD}Content-Type: application/json\r\nContent-Length: 100\r\n\r\n`;

    const response = await assertResolvesWithin(60, sendSlowRequest(server, headers));

    assert.match(response, /^HTTP\/1.1 408 .*"code":"request_timeout"/s);
  });

  test('an exhausted pool gives 503 after 5 s, until a connection is free', async () => {
    const blocked = await startBlockedServer({ DATABASE_POOL_SIZE: '3' });
    // The LISTEN connection is the third. Simultaneous requests would share one statement.
    const blockedRequests = [blocked.getAccount()];
    await blocked.waitForBlockedStatements(1);
    blockedRequests.push(blocked.getAccount());
    await blocked.waitForBlockedStatements(2);

    assert.deepEqual(await assertResolvesWithin(5, checkHealth(blocked.server)), UNAVAILABLE);

    await Promise.all([blocked.releaseLock(), ...blockedRequests]);
    assert.equal((await checkHealth(blocked.server)).status, 204);
  });

  test('a statement that never returns gives 503 after 30 s', async () => {
    const { getAccount } = await startBlockedServer();

    assert.deepEqual(await assertResolvesWithin(30, getAccount()), UNAVAILABLE);
  });

  test('stalled database connections are replaced', async () => {
    const proxy = await startProxy(await createEmptyDatabase());
    const server = await startTestServer(proxy.url);

    proxy.stallConnections();

    const recovery = waitUntil(async () => (await checkHealth(server)).status === 204);
    await assertResolvesWithin(60, recovery);
  });

  test('a mail is sent again after the SMTP server stalls for 30 s', async () => {
    const { smtpSink, email } = await startStalledMailJob();

    await waitUntil(() => smtpSink.recipients.length > 0, 50_000);

    assert.deepEqual(smtpSink.recipients, [email]);
  });

  test('another instance takes over the running job of a killed one', async () => {
    const { databaseUrl, server, email } = await startStalledMailJob();

    await server.stop('SIGKILL');
    const otherServer = await startTestServer(databaseUrl);

    await waitUntil(() => otherServer.mailRecipients.length > 0, 60_000);
    assert.deepEqual(otherServer.mailRecipients, [email]);
  });

  test('SIGTERM waits 20 s at most for a stalled job', async () => {
    const { server } = await startStalledMailJob();

    await assertResolvesWithin(20, server.stop());

    assert.match(server.readLog(), /shutdown timed out/);
  });
});
