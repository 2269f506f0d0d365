import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/lib/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
