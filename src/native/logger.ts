import type { Logger } from '../platform/Logger';

/** React Native writes the console to the system log. */
export const logger: Logger = console;
