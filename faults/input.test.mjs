// Input that Schemathesis does not generate, sent to every operation that takes it.

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  buildId,
  createToken,
  TRAINER_NUMBER,
  VERIFIER_NUMBER,
} from '../bench/support/dataset.mjs';
import { createSeededDatabase, startTestServer } from './support/fixtures.mjs';
import { sendRequest } from './support/requests.mjs';

const EXTREME_DATES = ['-262143-01-01', '0000-01-01', '0001-01-01', '+262142-12-31'];

const server = await startTestServer(await createSeededDatabase());
const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

function selectUserNumber(path) {
  if (path.startsWith('/staff/verifications')) {
    return VERIFIER_NUMBER;
  }
  return path.startsWith('/staff/') ? TRAINER_NUMBER : 1;
}

function callOperation({ method, path }, { query, body }) {
  const concretePath = path.replace(/{(kind|part)}/, 'synthesis').replace(/{\w+}/, buildId(1));
  const url = `${concretePath}?${new URLSearchParams(query)}`;
  return sendRequest(server, createToken(selectUserNumber(path)), method.toUpperCase(), url, body);
}

async function assertCursorStatuses(cursor, expectedStatuses) {
  const lists = operations.filter(({ parameters }) =>
    parameters?.some(({ name }) => name === 'cursor'),
  );
  assert.notEqual(lists.length, 0);
  for (const list of lists) {
    const query = { cursor, themeId: buildId(1), text: 'renal', state: 'open' };
    const { status } = await callOperation(list, { query });
    assert.ok(expectedStatuses.includes(status), `${list.path} returned ${status} for ${cursor}`);
  }
}

test('a JSON body above 512 KiB gives 413', async () => {
  const writes = operations.filter(({ requestBody }) => requestBody?.content['application/json']);
  assert.notEqual(writes.length, 0);
  for (const write of writes) {
    const { status } = await callOperation(write, { body: 'a'.repeat(512 * 1024) });
    assert.equal(status, 413, `${write.operationId} returned ${status}`);
  }
});

test('a cursor that cannot be decoded gives 422', async () => {
  for (const cursor of ['', '\0', 'not base64url', 'e30']) {
    await assertCursorStatuses(cursor, [422]);
  }
});

test('a cursor with an extreme date gives no 5xx', async () => {
  const id = buildId(1);
  const sortKeys = EXTREME_DATES.flatMap((date) => [date, `${date}T23:59:60Z`]).flatMap((value) => [
    value,
    [value, id],
    [true, value],
    [true, value, id],
  ]);
  for (const sortKey of sortKeys) {
    await assertCursorStatuses(
      Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
      [200, 422],
    );
  }
});
