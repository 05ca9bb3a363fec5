import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runCommand } from '../bench/support/database.mjs';

/** `cargo test` alone runs 256 cases of each property. */
const CASE_COUNT = process.env.PROPTEST_CASES ?? 10_000;

const TEST_MODULES = {
  'Socket.IO': 'realtime::frames::tests',
  'question import': 'authoring::aiken::property_tests',
  Markdown: 'content::markdown::property_tests',
};

for (const [name, module] of Object.entries(TEST_MODULES)) {
  test(`the ${name} parser keeps each property for ${CASE_COUNT} inputs`, async () => {
    const { stdout } = await runCommand(
      'cargo',
      ['test', '--manifest-path=server/Cargo.toml', '--lib', module],
      { env: { PROPTEST_CASES: CASE_COUNT, PROPTEST_RNG_SEED: 2, ...process.env } },
    );

    assert.match(stdout, /test result: ok\. [1-9]\d* passed/);
  });
}
