import path from 'node:path';
import {defineConfig} from '@playwright/test';

import {findChromium} from './support/findChromium';
import {STANDARD_PHONE} from './support/phones';

// Each run has its own directory, so runs can overlap. Workers inherit the variable.
process.env.E2E_RUN_DIRECTORY ??= path.join(
  import.meta.dirname,
  `../build/e2e/${process.pid}`,
);

export default defineConfig({
  globalSetup: './support/startPreview.ts',
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'results'),
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: STANDARD_PHONE.viewport,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/**'},
    {
      name: 'screenshots',
      testDir: './screenshots',
      testMatch: '*.ts',
      timeout: 300_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
    {name: 'benchmark', testMatch: '*.benchmark.ts', workers: 1},
  ],
});
