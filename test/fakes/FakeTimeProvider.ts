import type { TimeProvider } from '../../src/platform/TimeProvider';

/** Follows `Date.now()`, which Jest's fake timers control. */
export class FakeTimeProvider implements TimeProvider {
  /** The amount by which this device's clock is ahead. */
  skewMs = 0;

  constructor(public timeZone = 'UTC') {}

  getNowMs(): number {
    return Date.now() + this.skewMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
