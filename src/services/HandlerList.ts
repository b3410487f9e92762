import type { Unsubscribe } from '../platform/Unsubscribe';

/** The handlers behind one `on…` method of a platform service. */
export class HandlerList<Arguments extends unknown[] = [], Result = void> {
  private handlers: ((...args: Arguments) => Result)[] = [];

  readonly add = (handler: (...args: Arguments) => Result): Unsubscribe => {
    this.handlers = [...this.handlers, handler];
    return () => {
      this.handlers = this.handlers.filter((candidate) => candidate !== handler);
    };
  };

  /** Calls every handler, oldest first, and returns their results. */
  callAll(...args: Arguments): Result[] {
    return this.handlers.map((handler) => handler(...args));
  }

  /** Calls the handlers, newest first, until one returns true. Returns whether one did. */
  callUntilHandled(...args: Arguments): boolean {
    return [...this.handlers].reverse().some((handler) => handler(...args) === true);
  }
}
