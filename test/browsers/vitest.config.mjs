import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mjs';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['test/browsers/*.test.ts'],
    exclude: [],
    testTimeout: 240_000,
    // A driver that stops answering says nothing about the page. A failed assertion is never retried.
    retry: { count: 2, condition: /^Driver timeout/ },
  },
});
