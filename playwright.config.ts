import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/host/chromium';

const TIME_ZONE = 'Europe/Berlin';
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: process.env.SPEC_DIRECTORY ?? 'test/acceptance',
  outputDir: '.cache/playwright-output',
  globalSetup: './test/support/global-setup.ts',
  reporter: [['list'], ['json', { outputFile: '.cache/playwright-results.json' }]],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: TIME_ZONE,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
