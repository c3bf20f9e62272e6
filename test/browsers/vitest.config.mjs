import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mjs';

export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, include: ['test/browsers/*.test.ts'], exclude: [], testTimeout: 240_000 },
});
