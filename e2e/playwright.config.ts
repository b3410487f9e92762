import { defineConfig } from '@playwright/test';
import { DEV_SERVER_PORT, createServer, previewConfig } from './previewConfig';

export default defineConfig({
  ...previewConfig,
  // `--bypass-lock` lets the tests run beside a developer's own preview.
  webServer: [
    ...previewConfig.webServer,
    createServer('npm run dev -- --bypass-lock', DEV_SERVER_PORT),
  ],
  testIgnore: 'screenshots/**',
  outputDir: '../build/e2e',
});
