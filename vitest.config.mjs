import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/Berlin';

// Vitest calls `Map.groupBy` to print a failure, and Node 20 lacks it.
Map.groupBy ??= (items, getKey) => {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return groups;
};

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/browsers/**', 'test/phone/**'],
    maxWorkers: '100%',
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
