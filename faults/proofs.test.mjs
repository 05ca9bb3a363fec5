import assert from 'node:assert/strict';
import { mkdir, rm, rmdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  createEmptyDatabase,
  createTemporaryDirectory,
  startTestServer,
} from './support/fixtures.mjs';
import { registerAccount, submitProof } from './support/requests.mjs';

const databaseUrl = await createEmptyDatabase();

/** Replaces the directory with a file after startup, because file modes do not restrict root. */
async function startServerWithUnwritableDirectory() {
  const proofDirectory = await createTemporaryDirectory();
  const server = await startTestServer(databaseUrl, { PROOF_DIRECTORY: proofDirectory });
  await rmdir(proofDirectory);
  await writeFile(proofDirectory, '');
  return { server, proofDirectory };
}

test('an upload to an unwritable PROOF_DIRECTORY gives 503 and logs the setting', async () => {
  const { server } = await startServerWithUnwritableDirectory();
  const { accessToken } = await registerAccount(server);

  const response = await submitProof(server, accessToken);

  assert.deepEqual(response, { status: 503, code: 'service_unavailable' });
  assert.match(server.readLog(), /cannot access PROOF_DIRECTORY/);
});

test('a failed upload can be repeated once PROOF_DIRECTORY is writable', async () => {
  const { server, proofDirectory } = await startServerWithUnwritableDirectory();
  const { accessToken } = await registerAccount(server);
  await submitProof(server, accessToken);

  await rm(proofDirectory);
  await mkdir(proofDirectory);

  assert.equal((await submitProof(server, accessToken)).status, 200);
});
