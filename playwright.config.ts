import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/support/chromium';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.TEST_OUTPUT_NAME ?? 'default'}`,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // Without TEST_APP_URL, the tests use the servers of `npm run dev`.
    baseURL: process.env.TEST_APP_URL ?? 'http://localhost:8081',
    locale: 'en-IE',
    timezoneId: 'Europe/Vaduz',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testIgnore: 'screenshots/**', use: { viewport: PHONE.viewport } },
    {
      name: 'phone',
      testDir: 'e2e/screenshots',
      use: PHONE,
      metadata: { safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: 'small-phone',
      testDir: 'e2e/screenshots',
      use: SMALL_PHONE,
      metadata: { safeAreaInsets: { top: 20 } },
    },
  ],
});
