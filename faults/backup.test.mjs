import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { callApi } from '../bench/support/api.mjs';
import { executeSql, runCommand } from '../bench/support/database.mjs';
import { buildId, createToken, VERIFIER_NUMBER } from '../bench/support/dataset.mjs';
import { takeQuiz } from '../bench/support/quiz.mjs';
import { waitUntil } from '../bench/support/server.mjs';
import { startCluster } from './support/cluster.mjs';
import {
  createEmptyDatabase,
  createSeededDatabase,
  createTemporaryDirectory,
  startTestServer,
} from './support/fixtures.mjs';
import { PASSWORD, registerAccount, requestResetCode, submitProof } from './support/requests.mjs';

// These two functions run the commands of docs/operations.md.
async function createBackup(databaseUrl, proofDirectory) {
  const directory = await createTemporaryDirectory();
  const backup = { dump: join(directory, 'posolo.dump'), archive: join(directory, 'proofs.tar') };
  await runCommand('pg_dump', ['--format=custom', `--file=${backup.dump}`, databaseUrl]);
  await runCommand('tar', ['-cf', backup.archive, '-C', proofDirectory, '.']);
  return backup;
}

async function restoreBackup({ dump, archive }) {
  const databaseUrl = await createEmptyDatabase();
  const proofDirectory = await createTemporaryDirectory();
  await runCommand('pg_restore', ['--no-owner', '--single-transaction', '-d', databaseUrl, dump]);
  await runCommand('tar', ['-xf', archive, '-C', proofDirectory]);
  return startTestServer(databaseUrl, { PROOF_DIRECTORY: proofDirectory });
}

test('after the backup of a running server is restored', async (context) => {
  await startCluster();
  const databaseUrl = await createSeededDatabase();
  const proofDirectory = await createTemporaryDirectory();
  const originalServer = await startTestServer(databaseUrl, { PROOF_DIRECTORY: proofDirectory });
  const applicant = await registerAccount(originalServer);
  await submitProof(originalServer, applicant.accessToken);

  const restoredServer = await restoreBackup(await createBackup(databaseUrl, proofDirectory));

  async function assertSameResponse(token, path) {
    const expected = await callApi(originalServer, token, 'GET', path);
    assert.deepEqual(await callApi(restoredServer, token, 'GET', path), expected);
  }

  for (const path of [
    '/themes',
    '/progress/history',
    '/sheets/search?text=renal',
    `/quizzes/${buildId(1)}/stats`,
    `/threads/${buildId(1)}/replies`,
    `/conversations/${buildId(1)}/messages`,
  ]) {
    await context.test(`GET ${path} is unchanged`, () => assertSameResponse(createToken(1), path));
  }

  await context.test('a verifier sees the same proof', async () => {
    const token = createToken(VERIFIER_NUMBER);
    const query = `SELECT id FROM proof_submissions WHERE user_id = '${applicant.userId}'`;
    const submissionId = await executeSql(databaseUrl, query);

    await assertSameResponse(token, `/staff/verifications/${submissionId}/proof`);
  });

  await context.test('a password still signs in', async () => {
    const credentials = { email: applicant.email, password: PASSWORD };

    const session = await callApi(restoredServer, null, 'POST', '/auth/login', credentials);

    assert.equal(session.userId, applicant.userId);
  });

  await context.test('a learner can take a quiz', () =>
    assert.doesNotReject(takeQuiz(restoredServer, createToken(1))),
  );

  await context.test('jobs run', async () => {
    await requestResetCode(restoredServer, applicant.email);

    await waitUntil(() => restoredServer.mailRecipients.length > 0);
    assert.deepEqual(restoredServer.mailRecipients, [applicant.email]);
  });
});
