import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { executeSql } from '../../bench/support/database.mjs';
import { registerCleanup } from './fixtures.mjs';

/** Runs `statement` in a transaction that stays open, and returns the function that commits it. */
export async function holdLock(databaseUrl, statement) {
  const psql = spawn('psql', ['--no-psqlrc', '--quiet', '--output=/dev/null', databaseUrl], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(psql, 'exit');
  registerCleanup(() => psql.kill());
  psql.stdin.write(`BEGIN; ${statement};\n\\echo locked\n`);
  await once(psql.stdout, 'data');
  return async () => {
    psql.stdin.end('COMMIT;\n');
    await exit;
  };
}

export async function countBlockedStatements(databaseUrl) {
  const query = `SELECT count(*) FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return Number(await executeSql(databaseUrl, query));
}
