import { findChromium } from '../scripts/findChromium';

const BUILT_PREVIEW_PORT = 5273;
export const DEV_SERVER_PORT = 5274;

export function createServer(command: string, port: number) {
  return {
    command: `${command} --port ${port} --strictPort`,
    port,
    cwd: `${__dirname}/..`,
    timeout: 300_000,
  };
}

/** Opens the preview as a phone. It is built first, because a built page loads far faster. */
export const previewConfig = {
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: [
    createServer(
      'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
      BUILT_PREVIEW_PORT,
    ),
  ],
  use: {
    baseURL: `http://localhost:${BUILT_PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
  },
};
