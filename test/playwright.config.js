import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@turna/dev/harness/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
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
    { name: 'journeys', testMatch: ['acceptance/*.spec.js', 'journeys/*.spec.js'] },
    { name: 'screens', testDir: 'screens', timeout: 300_000 },
  ],
});
