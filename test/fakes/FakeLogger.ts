import type { Logger } from '../../src/platform/Logger';

export class FakeLogger implements Logger {
  readonly warnings: { message: string; cause: unknown }[] = [];

  warn(message: string, cause?: unknown) {
    this.warnings.push({ message, cause });
  }
}
