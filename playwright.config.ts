import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/browser';
import { PHONE } from './tests/support/screens';

// `npm test -- browser` builds and serves the app, and sets APP_URL.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
