import {defineConfig} from '@playwright/test';

import {chromiumOptions} from '../tools/chromium.js';

export default defineConfig({
  testMatch: '*.e2e.js',
  globalSetup: './support/servePreviews.js',
  outputDir: '../build/e2e-results',
  forbidOnly: Boolean(process.env.CI),
  // Synthetic touches can miss on a busy machine. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 10000},
  use: {
    actionTimeout: 15000,
    hasTouch: true,
    launchOptions: chromiumOptions(),
    locale: 'es-MX',
    // The tests of the offline copy allow them.
    serviceWorkers: 'block',
    timezoneId: 'America/Chicago',
    viewport: {width: 390, height: 844},
  },
});
