import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { buildId, buildReminder } from '../../buildReminder';
import { FakeCloud } from '../../fakes/FakeCloud';
import { Oracle } from './Oracle';
import { DEVICE_COUNT, MAX_CALL_DELAY_MS } from './scenarioArbitrary';
import type { Scenario } from './scenarioArbitrary';
import { SimulatedDevice } from './SimulatedDevice';

const START_TIME = new Date('2027-01-08T10:00:00Z');
const FIRST_SYNC_DURATION_MS = 15_000;
/** The latest call arrives, the longest backoff ends, and the other devices poll once. */
const SETTLE_DURATION_MS = MAX_CALL_DELAY_MS + 60_000 + 30_000;

export const OTHER_ACCOUNT_RECORD = buildReminder({ id: buildId(9999), text: 'Other account' });

/** Like `jest.advanceTimersByTimeAsync`, which waits for a real millisecond after each timer. */
async function advanceTimers(durationMs: number) {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await flushMicrotasks();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushMicrotasks();
  }
}

/** Runs the steps, ends the faults, and lets the engine's own timers finish the sync. */
export async function runScenario({ pageSize, latencyMs, steps }: Scenario) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const ownCloud = new FakeCloud('own-account');
  ownCloud.pageSize = pageSize;
  const otherCloud = new FakeCloud('other-account');
  otherCloud.ensureZone();
  otherCloud.saveRecord(OTHER_ACCOUNT_RECORD);
  const environment = { ownCloud, otherCloud, latencyMs, oracle: new Oracle() };

  const devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(environment));
  await advanceTimers(0);
  devices.forEach((device, index) => device.performAction({ type: 'add' }, index));
  await advanceTimers(FIRST_SYNC_DURATION_MS);

  let actionCount = DEVICE_COUNT;
  for (const { deviceIndexes, event, delayMs } of steps) {
    for (const device of deviceIndexes.map((index) => devices[index])) {
      device.relaunchIfKilled();
      await flushMicrotasks();
      if ('action' in event) device.performAction(event.action, actionCount++);
      else device.applyFault(event.fault);
    }
    await advanceTimers(delayMs);
  }

  devices.forEach((device) => device.clearFaults());
  await advanceTimers(SETTLE_DURATION_MS);
  return { ...environment, devices };
}
