import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@turna/dev/harness/chromium';
import { workerCount } from '@turna/dev/harness/workerCount';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: workerCount,
  // Node runs these as they are.
  build: {
    external: ['common', 'server', 'dev'].map((name) =>
      join(import.meta.dirname, '..', name, '**'),
    ),
  },
  timeout: 180_000,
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
    {
      name: 'journeys',
      testMatch: ['acceptance/*.spec.js', 'journeys/*.spec.js'],
      // Each new browser would install the app's files anew, and a click can miss a sheet that still rises.
      use: { serviceWorkers: 'block', reducedMotion: 'reduce' },
    },
    // Filling in the demo company takes connections of its own.
    { name: 'screens', testDir: 'screens', timeout: 300_000, workers: 2 },
  ],
});
