import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { callApi } from '../bench/support/api.mjs';
import { executeSql, runCommand, runPsql } from '../bench/support/database.mjs';
import { buildId, createToken } from '../bench/support/dataset.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { countBlockedStatements, holdLock } from './support/locks.mjs';
import { PASSWORD, registerAccount, sendRequest } from './support/requests.mjs';

const FIRST_ID = buildId(1);

const databaseUrl = await createSeededDatabase();
const server = await startTestServer(databaseUrl);
// The dataset's accounts have no password, so they take the hash of a registered one.
await registerAccount(server);
await executeSql(
  databaseUrl,
  'UPDATE users SET password_hash = (SELECT max(password_hash) FROM users)',
);

let lastUserNumber = 10;

async function selectUnusedUser(role) {
  const number = ++lastUserNumber;
  const email = `user${number}@example.org`;
  const commandArguments = ['assign-role', email, role, '--database-url', databaseUrl];
  await runCommand(process.env.SERVER_BINARY, commandArguments);
  return { email, token: createToken(number), ownThreadId: buildId(number - 1) };
}

const deleteAccount = (user) =>
  sendRequest(server, user.token, 'DELETE', '/account', { password: PASSWORD });

const startAttempt = (user) =>
  callApi(server, user.token, 'POST', '/attempts', { quizId: FIRST_ID });

const buildAnswer = ({ id, options }) => ({ questionId: id, optionIds: [options[1].id] });

const buildPost = (fields) => ({ id: randomUUID(), body: 'Which dose applies?', ...fields });

/** For each role, functions that prepare a write and return its method, path and body. */
const WRITES = {
  learner: {
    'starting an attempt': () => ['POST', '/attempts', { quizId: FIRST_ID }],
    async 'an answer'(user) {
      const { id, questions } = await startAttempt(user);
      return ['POST', `/attempts/${id}/answers`, buildAnswer(questions[0])];
    },
    async 'finishing an attempt'(user) {
      const { id, questions } = await startAttempt(user);
      for (const question of questions) {
        await callApi(server, user.token, 'POST', `/attempts/${id}/answers`, buildAnswer(question));
      }
      return ['POST', `/attempts/${id}/finish`];
    },
    async 'a repetition answer'(user) {
      const { items } = await callApi(server, user.token, 'GET', '/repetition/batch');
      return ['POST', '/repetition/answers', buildAnswer(items[0].question)];
    },
    'a thread': () => [
      'POST',
      '/threads',
      buildPost({
        themeId: FIRST_ID,
        kind: 'question',
        title: 'Renal dosing',
        identifiesNoPatient: true,
      }),
    ],
    'a reply': (user) => ['POST', `/threads/${user.ownThreadId}/replies`, buildPost()],
    'deleting a thread': (user) => ['DELETE', `/threads/${user.ownThreadId}`],
    'a report': () => ['POST', '/reports', { postId: FIRST_ID, reason: 'spam' }],
    'a block': () => ['PUT', `/blocks/${FIRST_ID}`],
    'a message': () => ['POST', '/messages', buildPost({ quizId: FIRST_ID })],
    async 'a bookmark'(user) {
      await callApi(server, user.token, 'DELETE', `/sheets/${FIRST_ID}/bookmark`);
      return ['PUT', `/sheets/${FIRST_ID}/bookmark`];
    },
    'a notification setting': () => ['PUT', '/notification-settings', { newThemes: true }],
    'a device registration': () => ['POST', '/devices', { platform: 'ios', token: randomUUID() }],
  },
  trainer: {
    'a reply': () => ['POST', `/staff/conversations/${FIRST_ID}/messages`, buildPost()],
    'a report decision': () => ['PUT', `/staff/reports/${buildId(100)}`, { state: 'hidden' }],
  },
};

/** Sends `request` while the deletion of `user` has locked the account and not yet deleted it. */
async function raceDeletion(user, request) {
  const releaseLock = await holdLock(databaseUrl, 'LOCK TABLE users IN SHARE MODE');
  const deletion = deleteAccount(user);
  await waitUntil(() => countBlockedStatements(databaseUrl));

  let hasResponded = false;
  const write = sendRequest(server, user.token, ...request).finally(() => (hasResponded = true));
  await waitUntil(async () => hasResponded || (await countBlockedStatements(databaseUrl)) > 1);
  await releaseLock();
  return { deletion: await deletion, write: await write };
}

for (const [role, writes] of Object.entries(WRITES)) {
  for (const [name, prepareRequest] of Object.entries(writes)) {
    test(`${name} during the deletion of a ${role}'s account gives no 5xx`, async () => {
      const user = await selectUnusedUser(role);

      const { deletion, write } = await raceDeletion(user, await prepareRequest(user));

      assert.equal(deletion.status, 204);
      assert.match(String(write.status), /^(20\d|401|404|409)$/);
    });
  }
}

test('statistics equal a recount after account deletions', async () => {
  await deleteAccount(await selectUnusedUser('learner'));

  assert.equal(await runPsql(databaseUrl, '--file=faults/support/recount.sql'), '');
});

test('no table keeps the address of a deleted account after the next job purge', async () => {
  const user = await selectUnusedUser('learner');
  const jobQuery = `SELECT DISTINCT status FROM apalis.jobs WHERE job LIKE '%${user.email}%'`;
  await callApi(server, user.token, 'POST', '/progress/record');
  await deleteAccount(user);
  await waitUntil(async () => ['Done', ''].includes(await executeSql(databaseUrl, jobQuery)));

  await executeSql(
    databaseUrl,
    "UPDATE job_schedules SET next_run_at = next_run_at - interval '1 minute'",
  );
  await waitUntil(async () => (await executeSql(databaseUrl, jobQuery)) === '');

  const { stdout: dump } = await runCommand('pg_dump', [databaseUrl], { maxBuffer: Infinity });
  assert.ok(!dump.includes(user.email));
});
