/**
 * Writes the server's OpenAPI document, then the TypeScript client.
 * With --check, exits with status 1 if that changed any file.
 */

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'src/shared/api/generated';

function generateFiles() {
  const openApiJson = execSync(
    'cargo run --manifest-path server/Cargo.toml --bin posolo-server -- openapi',
    { stdio: ['ignore', 'pipe', 'inherit'], maxBuffer: Infinity },
  );
  writeFileSync(OPENAPI_PATH, openApiJson);
  execSync('orval', { stdio: 'inherit' });
  writeTextLimits(JSON.parse(openApiJson).components.schemas);
}

/** Exports the length limits of the string schemas, so that forms apply the server's rules. */
function writeTextLimits(schemas) {
  const entries = Object.entries(schemas)
    .filter(([, schema]) => 'maxLength' in schema)
    .map(
      ([name, { minLength, maxLength }]) =>
        `  ${name}: { minLength: ${minLength}, maxLength: ${maxLength} },\n`,
    );
  writeFileSync(
    path.join(CLIENT_DIRECTORY, 'textLimits.ts'),
    `export const TEXT_LIMITS = {\n${entries.join('')}};\n`,
  );
}

function readGeneratedFiles() {
  const clientPaths = readdirSync(CLIENT_DIRECTORY).map((name) =>
    path.join(CLIENT_DIRECTORY, name),
  );
  return [OPENAPI_PATH, ...clientPaths].map((filePath) => [
    filePath,
    readFileSync(filePath, 'utf8'),
  ]);
}

function checkGeneratedFiles() {
  const previousFiles = readGeneratedFiles();
  generateFiles();
  if (!isDeepStrictEqual(readGeneratedFiles(), previousFiles)) {
    console.error(
      `${OPENAPI_PATH} or ${CLIENT_DIRECTORY} was stale. Commit the regenerated files.`,
    );
    process.exitCode = 1;
  }
}

if (process.argv.includes('--check')) {
  checkGeneratedFiles();
} else {
  generateFiles();
}
