import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { callApi } from '../bench/support/api.mjs';
import { executeSql } from '../bench/support/database.mjs';
import { buildId, createToken, TRAINER_NUMBER } from '../bench/support/dataset.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { connectSocket } from '../bench/support/socket.mjs';
import { createEmptyDatabase, createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { countBlockedStatements, holdLock } from './support/locks.mjs';
import { sendRequest } from './support/requests.mjs';

const startInstances = (databaseUrl) =>
  Promise.all([startTestServer(databaseUrl), startTestServer(databaseUrl)]);

const databaseUrl = await createSeededDatabase();
const servers = await startInstances(databaseUrl);

/** Sends 30 requests at once, half to each instance, and counts the responses by status. */
async function countStatuses(sendToServer) {
  const requests = Array.from({ length: 30 }, (_, index) => sendToServer(servers[index % 2]));
  const counts = {};
  for (const { status } of await Promise.all(requests)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('two instances that start together migrate an empty database', async () => {
  for (const server of await startInstances(await createEmptyDatabase())) {
    assert.equal((await sendRequest(server, null, 'GET', '/health')).status, 204);
  }
});

test('the posting limit holds across instances', async () => {
  const path = `/threads/${buildId(1)}/replies`;

  const counts = await countStatuses((server) =>
    sendRequest(server, createToken(1), 'POST', path, { id: randomUUID(), body: 'Agreed.' }),
  );

  assert.deepEqual(counts, { 200: 20, 429: 10 });
});

test('the limit on failed sign-ins holds across instances', async () => {
  const credentials = { email: 'unknown@example.org', password: 'incorrect password' };

  const counts = await countStatuses((server) =>
    sendRequest(server, null, 'POST', '/auth/login', credentials),
  );

  assert.deepEqual(counts, { 401: 10, 429: 20 });
});

test('a message reaches a socket on the other instance', { timeout: 30_000 }, async () => {
  const delivery = once(
    await connectSocket(servers[0], createToken(TRAINER_NUMBER)),
    'message:new',
  );
  const message = { id: randomUUID(), quizId: buildId(1), body: 'Which dose applies?' };

  await callApi(servers[1], createToken(2), 'POST', '/messages', message);

  const [deliveredMessage] = await delivery;
  assert.equal(deliveredMessage.id, message.id);
});

test('a scheduled job that both instances find due runs once', async () => {
  await executeSql(
    databaseUrl,
    `CREATE TABLE job_runs (job_id text);
     CREATE FUNCTION record_job_run() RETURNS trigger LANGUAGE plpgsql
     AS 'BEGIN INSERT INTO job_runs VALUES (NEW.id); RETURN NULL; END';
     CREATE TRIGGER record_job_run AFTER UPDATE ON apalis.jobs FOR EACH ROW
     WHEN (NEW.status = 'Done' AND NEW.job LIKE '%DiscardIdleAttempts%')
     EXECUTE FUNCTION record_job_run()`,
  );
  const unfinishedJobQuery = "SELECT id FROM apalis.jobs WHERE status <> 'Done'";
  const releaseLock = await holdLock(databaseUrl, 'UPDATE job_schedules SET next_run_at = now()');
  await waitUntil(async () => (await countBlockedStatements(databaseUrl)) === servers.length);
  await executeSql(databaseUrl, 'TRUNCATE job_runs');

  await releaseLock();

  await waitUntil(() => executeSql(databaseUrl, 'TABLE job_runs'));
  await waitUntil(async () => (await executeSql(databaseUrl, unfinishedJobQuery)) === '');
  assert.equal(await executeSql(databaseUrl, 'SELECT count(*) FROM job_runs'), '1');
});
