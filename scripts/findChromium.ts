import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the Chromium on `PATH`, so that Playwright downloads no browser. */
export function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`PATH has none of: ${EXECUTABLE_NAMES.join(', ')}.`);
  return executablePath;
}
