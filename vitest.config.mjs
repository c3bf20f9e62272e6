import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/phone/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
