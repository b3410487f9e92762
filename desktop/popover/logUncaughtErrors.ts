import type { Logger } from '../../src/platform/Logger';

export function logUncaughtErrors(logger: Logger) {
  window.addEventListener('error', ({ message }) => logger.warn('Uncaught error.', message));
  window.addEventListener('unhandledrejection', (event) =>
    logger.warn('Unhandled rejection.', event.reason),
  );
  window.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
    logger.warn(`The Content Security Policy's ${effectiveDirective} blocked ${blockedURI}.`),
  );
}
