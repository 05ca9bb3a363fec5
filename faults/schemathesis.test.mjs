import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { describe, test } from 'node:test';

import { executeSql, runCommand } from '../bench/support/database.mjs';
import { createToken, TRAINER_NUMBER, VERIFIER_NUMBER } from '../bench/support/dataset.mjs';
import {
  createSeededDatabase,
  createTemporaryDirectory,
  startTestServer,
} from './support/fixtures.mjs';
import { sendRequest } from './support/requests.mjs';

const RUN_TIMEOUT_MS = 600_000;
const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

/** The patterns divide the operations among the roles that may call them. */
const ROLES = [
  { role: 'learner', userNumber: 1, pathPattern: '^/(?!staff/)' },
  { role: 'trainer', userNumber: TRAINER_NUMBER, pathPattern: '^/staff/(?!verifications)' },
  { role: 'verifier', userNumber: VERIFIER_NUMBER, pathPattern: '^/staff/verifications' },
];

// The servers inherit this environment, and must not send generated receipts to a store.
for (const name of Object.keys(process.env).filter((key) => /^(APPLE|GOOGLE)_/.test(key))) {
  delete process.env[name];
}

async function runSchemathesis(server, token, pathPattern) {
  const commandArguments = [
    `--config-file=${resolve('faults/schemathesis.toml')}`,
    'run',
    resolve('server/openapi.json'),
    `--url=${server.url}`,
    `--header=Authorization: Bearer ${token}`,
    `--include-path-regex=${pathPattern}`,
    `--checks=${CHECKS.join()}`,
  ];
  const options = { cwd: await createTemporaryDirectory(), timeout: RUN_TIMEOUT_MS };
  const { stdout } = await runCommand('schemathesis', commandArguments, options).catch((error) =>
    assert.fail(error.stdout || error.message),
  );
  return stdout;
}

describe('Schemathesis', { concurrency: true }, () => {
  for (const { role, userNumber, pathPattern } of ROLES) {
    test(`a ${role} gets no 5xx and no response outside the schema`, async (context) => {
      const databaseUrl = await createSeededDatabase();
      await executeSql(
        databaseUrl,
        'UPDATE posts SET author_id = build_id(1) WHERE id = build_id(2)',
      );
      const server = await startTestServer(databaseUrl);
      const token = createToken(userNumber);

      const report = await runSchemathesis(server, token, pathPattern);

      context.diagnostic(report.match(/\d+ generated.*/)[0]);
      const { status } = await sendRequest(server, token, 'GET', '/account');
      assert.equal(status, 200, 'the session ended during the run');
    });
  }
});
