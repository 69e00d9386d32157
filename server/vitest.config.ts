import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    // Each worker loads the server's modules once, instead of once per file.
    isolate: false,
    // Each worker opens up to 28 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 90_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000, interval: 25}},
  },
});
