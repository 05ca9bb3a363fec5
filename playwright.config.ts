import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4300);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const SERVER_ADDRESS = `127.0.0.1:${PREVIEW_PORT + 1}`;

const CHROMIUM_EXECUTABLES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_EXECUTABLES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.shots.ts' },
  ],
  webServer: [
    {
      name: 'server',
      command: 'cargo run --manifest-path server/Cargo.toml --bin posolo-dev -- --reset',
      url: `http://${SERVER_ADDRESS}/health`,
      env: {
        BIND_ADDRESS: SERVER_ADDRESS,
        DATABASE_NAME: `posolo_e2e_${PREVIEW_PORT}`,
        DATA_DIRECTORY: 'build/e2e-data',
      },
      // The timeout covers a cold Cargo build.
      timeout: 1_800_000,
    },
    {
      name: 'preview',
      command: [
        'npx vite build dev/preview --mode development',
        // The proxy would log a connection reset for each page that closes with an open WebSocket.
        `npx vite preview dev/preview --port ${PREVIEW_PORT} --logLevel silent`,
      ].join(' && '),
      url: PREVIEW_URL,
      // React logs its warnings only in a development build.
      env: { BIND_ADDRESS: SERVER_ADDRESS, NODE_ENV: 'development' },
      timeout: 600_000,
    },
  ],
});
