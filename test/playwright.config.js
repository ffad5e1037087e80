import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@turna/dev/harness/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A journey that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screens', testDir: 'screens', timeout: 300_000 },
  ],
});
