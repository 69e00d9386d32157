import {defineConfig} from 'vitest/config';
import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/faults/*.faults.ts'],
    testTimeout: 10 * 60_000,
  },
});
