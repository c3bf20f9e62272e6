import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mjs';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['test/browsers/*.test.ts'],
    exclude: [],
    testTimeout: 240_000,
    // A driver timeout is no failure of the page, so it is retried. A failed assertion is not.
    retry: { count: 2, condition: /^Driver timeout/ },
  },
});
