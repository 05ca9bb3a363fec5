import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { buildId, createToken } from '../bench/support/dataset.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { connectSocket } from '../bench/support/socket.mjs';
import { measureDurationMs } from '../bench/support/statistics.mjs';
import { createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { countBlockedStatements, holdLock } from './support/locks.mjs';
import { sendRequest } from './support/requests.mjs';

const databaseUrl = await createSeededDatabase();

test('an open socket does not delay the exit after SIGTERM', async () => {
  const server = await startTestServer(databaseUrl);
  await connectSocket(server, createToken(1));

  const durationMs = await measureDurationMs(server.stop);

  assert.ok(durationMs < 5000, `took ${durationMs} ms`);
});

test('SIGTERM closes a socket in a way that lets its client reconnect', async () => {
  const server = await startTestServer(databaseUrl);
  const disconnection = once(await connectSocket(server, createToken(1)), 'disconnect');

  await server.stop();

  const [reason] = await disconnection;
  assert.equal(reason, 'transport close');
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startTestServer(databaseUrl);
  const releaseLock = await holdLock(databaseUrl, 'LOCK TABLE posts');
  const path = `/threads/${buildId(1)}/replies`;
  const reply = { id: randomUUID(), body: 'Agreed.' };
  const response = sendRequest(server, createToken(1), 'POST', path, reply);
  await waitUntil(() => countBlockedStatements(databaseUrl));

  const exit = server.stop();
  await waitUntil(() => server.readLog().includes('shutting down'));
  await Promise.all([releaseLock(), exit]);

  assert.equal((await response).status, 200);
});
