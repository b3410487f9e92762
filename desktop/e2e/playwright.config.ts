import { defineConfig } from '@playwright/test';
import { POLL_TIMEOUT_MS } from './support/waitUntil';

// Playwright is only the test runner here. No test starts one of its browsers.
export default defineConfig({
  globalSetup: './globalSetup.ts',
  outputDir: './test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 3 * POLL_TIMEOUT_MS,
  expect: { timeout: POLL_TIMEOUT_MS },
});
