/** Runs `cargo test` on the PostgreSQL server that DATABASE_URL names. Arguments go to Cargo. */

import { spawnSync } from 'node:child_process';

// sqlx::test creates each test's database through a connection to one that already exists.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/');
databaseUrl.pathname = '/postgres';

const { error, status } = spawnSync(
  'cargo',
  ['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    // The maintenance database has no schema to check the query macros against.
    env: { ...process.env, DATABASE_URL: databaseUrl.href, SQLX_OFFLINE: 'true' },
  },
);
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
