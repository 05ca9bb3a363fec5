import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { callApi } from '../bench/support/api.mjs';
import { executeSql, runPsql } from '../bench/support/database.mjs';
import { buildId, createToken, TRAINER_NUMBER } from '../bench/support/dataset.mjs';
import { findFreePort, waitUntil } from '../bench/support/server.mjs';
import { startSmtpSink } from '../bench/support/smtpSink.mjs';
import { connectSocket } from '../bench/support/socket.mjs';
import { startCluster } from './support/cluster.mjs';
import { createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { startLoad } from './support/load.mjs';

/** A fault is injected when this many of the load's 480 answers are acknowledged. */
const FAULT_ANSWER_COUNTS = [30, 160];

const cluster = await startCluster();

const FAULTS = {
  async 'SIGKILL of the server'(system) {
    await system.server.stop('SIGKILL');
    system.server = await startTestServer(system.databaseUrl, system.environment);
  },
  async 'a crash of PostgreSQL'() {
    await cluster.crash();
    await cluster.start();
  },
};

async function startSystem() {
  const databaseUrl = await createSeededDatabase();
  // Only first attempts update every statistic.
  await executeSql(
    databaseUrl,
    'TRUNCATE attempts, quiz_results, score_counts, selection_counts CASCADE',
  );
  const smtpSink = await startSmtpSink();
  const environment = { BIND_ADDRESS: `127.0.0.1:${await findFreePort()}`, SMTP_URL: smtpSink.url };
  const server = await startTestServer(databaseUrl, environment);
  return { databaseUrl, smtpSink, environment, server };
}

async function runLoadWithFault(system, injectFault) {
  const { acknowledged, completion } = startLoad(system.server);
  for (const answerCount of FAULT_ANSWER_COUNTS) {
    await waitUntil(() => acknowledged.answers.length >= answerCount);
    await injectFault(system);
  }
  const countAtLastFault = acknowledged.answers.length;
  await completion;
  assert.ok(acknowledged.answers.length > countAtLastFault, 'the load ended before the last fault');
  return acknowledged;
}

for (const [name, injectFault] of Object.entries(FAULTS)) {
  test(`after ${name} under load`, async (context) => {
    const system = await startSystem();
    const socket = await connectSocket(system.server, createToken(1));
    socket.io.reconnection(true);
    context.after(() => socket.close());
    const listRows = async (query) =>
      (await executeSql(system.databaseUrl, query)).split('\n').sort();

    const acknowledged = await runLoadWithFault(system, injectFault);

    await context.test('every acknowledged answer exists once', async () => {
      const query = 'SELECT attempt_id, question_id, option_ids[1] FROM attempt_answers';
      assert.deepEqual(await listRows(query), acknowledged.answers.sort());
    });

    await context.test('every acknowledged attempt is finished once', async () => {
      const query = 'SELECT id FROM attempts WHERE finished_at IS NOT NULL';
      assert.deepEqual(await listRows(query), acknowledged.attemptIds.sort());
    });

    await context.test('every acknowledged post exists once', async () => {
      const query = "SELECT body FROM posts WHERE body LIKE 'Load reply %'";
      assert.deepEqual(await listRows(query), acknowledged.replyBodies.sort());
    });

    await context.test('statistics equal a recount', async () => {
      assert.equal(await runPsql(system.databaseUrl, '--file=faults/support/recount.sql'), '');
    });

    await context.test('every queued mail is sent', async () => {
      const { recipients } = system.smtpSink;
      await waitUntil(() => new Set(recipients).size >= acknowledged.mailRecipients.length);
      assert.deepEqual(new Set(recipients), new Set(acknowledged.mailRecipients));
    });

    await context.test('the socket delivers again', { timeout: 30_000 }, async () => {
      await waitUntil(() => socket.connected);
      const delivery = once(socket, 'message:new');
      const reply = { id: randomUUID(), body: 'Reduce the dose.' };
      const path = `/staff/conversations/${buildId(1)}/messages`;

      await callApi(system.server, createToken(TRAINER_NUMBER), 'POST', path, reply);

      const [message] = await delivery;
      assert.equal(message.id, reply.id);
    });
  });
}
