import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

import { createDatabase, dropDatabase } from '../../bench/support/database.mjs';
import { createDataset } from '../../bench/support/dataset.mjs';
import { startServer } from '../../bench/support/server.mjs';

/** 800 learners and 8 themes, the smallest dataset. psql substitutes it into integer arithmetic. */
const DATASET_SCALE = '4/25';

const cleanupTasks = [];
after(async () => {
  const errors = [];
  for (const task of cleanupTasks.toReversed()) {
    try {
      await task();
    } catch (error) {
      errors.push(error);
    }
  }
  assert.deepEqual(errors, []);
});

/** Tasks run after the last test of the file, in reverse order of registration. */
export const registerCleanup = (task) => cleanupTasks.push(task);

function reserveDatabaseName() {
  const name = `posolo_faults_${randomBytes(4).toString('hex')}`;
  registerCleanup(() => dropDatabase(name));
  return name;
}

export const createEmptyDatabase = () => createDatabase(reserveDatabaseName());

export const createSeededDatabase = () => createDataset(reserveDatabaseName(), DATASET_SCALE);

export async function startTestServer(databaseUrl, environment) {
  const server = await startServer(databaseUrl, environment);
  registerCleanup(() => server.stop('SIGKILL'));
  return server;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'posolo-faults-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
