/** Builds both release bundles, rejects development code in them, and compiles them to bytecode. */

import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

const DEV_DIRECTORY = path.resolve('dev') + path.sep;
const TEST_LOGIN_SUFFIX = '@posolo.test';
const MAX_BYTECODE_BYTES = 5_500_000;

/** The compilers that React Native ships, by host. */
const HERMESC_BINARIES = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  // Gradle and Xcode also disable minification for Hermes.
  execSync(
    `react-native bundle --platform ${platform} --entry-file index.js --dev false --minify false ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentCode(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter((source) => path.resolve(source).startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devModules.join(', ')}`);
  }
  if (readFileSync(bundlePath, 'utf8').includes(TEST_LOGIN_SUFFIX)) {
    throw new Error(`${bundlePath} contains a test login ending in ${TEST_LOGIN_SUFFIX}`);
  }
}

function assertBytecodeSize(bytecodePath) {
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} is ${size} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${bytecodePath}: ${size} bytes`);
}

function compileBytecode(bundlePath, bytecodePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_BINARIES)) {
    console.warn(`Skipped ${bytecodePath}: React Native ships no hermesc for ${host}.`);
    return;
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_BINARIES[host]),
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  assertBytecodeSize(bytecodePath);
}

// No release bundle or test loads the debug entry point, so this checks that it compiles.
transformFileSync('dev/index.js');

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/index.${platform}.bundle`;
  buildBundle(platform, bundlePath);
  assertNoDevelopmentCode(bundlePath);
  compileBytecode(bundlePath, `build/index.${platform}.hbc`);
}
