import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PORT = process.env.PREVIEW_PORT ?? '4173';
const BASE_URL = `http://127.0.0.1:${PORT}`;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // Some states, such as a toast, last a few seconds and can be missed on a loaded machine.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.screenshots.ts' },
    { name: 'benchmark', testDir: 'e2e', testMatch: '*.benchmark.ts', timeout: 1_200_000 },
  ],
  webServer: {
    command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --maxage 3600 --quiet`,
    url: BASE_URL,
  },
});
