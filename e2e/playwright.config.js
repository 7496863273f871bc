import {existsSync} from 'node:fs';

import {defineConfig} from '@playwright/test';

import {chromiumOptions} from '../tools/chromium.js';

// Debian's headless shell does a test with little over half of the whole browser's
// work. It has no notifications and installs nothing, which these files need.
const NEEDS_WHOLE_BROWSER = '{notification,offline}.e2e.js';

// These install packages and build. Started last, they would leave the other cores idle.
const LONGEST = '{lastRelease,package}.e2e.js';

const whole = chromiumOptions();
const shellPath = `${whole.executablePath}-headless-shell`;
const shell = {
  ...whole,
  ...(existsSync(shellPath) && {executablePath: shellPath}),
};

export default defineConfig({
  testMatch: '*.e2e.js',
  globalSetup: './support/servePreviews.js',
  outputDir: '../build/e2e-results',
  forbidOnly: Boolean(process.env.CI),
  // Synthetic touches can miss on a busy machine. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  // A test waits for about as long as it works.
  workers: '100%',
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 10000},
  projects: [
    {testMatch: LONGEST},
    {testMatch: NEEDS_WHOLE_BROWSER, use: {launchOptions: whole}},
    {testIgnore: [LONGEST, NEEDS_WHOLE_BROWSER]},
  ],
  use: {
    actionTimeout: 15000,
    hasTouch: true,
    launchOptions: shell,
    locale: 'es-MX',
    // The tests of the offline copy allow them.
    serviceWorkers: 'block',
    timezoneId: 'America/Chicago',
    viewport: {width: 390, height: 844},
  },
});
