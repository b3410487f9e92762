import { setTimeout } from 'node:timers/promises';

/** Generous, because a loaded machine starts WebKit slowly. A passing check never waits this long. */
export const POLL_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  intervalMs = POLL_INTERVAL_MS,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting until ${description}.`);
}
