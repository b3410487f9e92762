import fc from 'fast-check';
import type { Reminder } from '../../../src/domain/reminder';
import { readStoredReminders } from '../../createTestApp';
import { getQueuedIds } from '../syncFixtures';
import { OTHER_ACCOUNT_RECORD, runScenario } from './runScenario';
import { scenarioArbitrary } from './scenarioArbitrary';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 20270108);
const TIMEOUT_MS = 120_000 + SCENARIO_COUNT * 1000;

function indexById(reminders: readonly Reminder[]) {
  return Object.fromEntries(reminders.map((reminder) => [reminder.id, reminder]));
}

it(
  `converges on the newest persisted version of each reminder in ${SCENARIO_COUNT} scenarios`,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices, oracle, ownCloud, otherCloud } = await runScenario(scenario);

      const expected = oracle.getExpectedRecords();
      const expectedDisplayed = expected.filter(({ deleted }) => !deleted);
      expect(indexById(ownCloud.getRecords())).toEqual(indexById(expected));
      expect(otherCloud.getRecords()).toEqual([OTHER_ACCOUNT_RECORD]);
      for (const device of devices) {
        expect(indexById(readStoredReminders(device.app.storage))).toEqual(indexById(expected));
        expect(indexById(device.getDisplayedReminders())).toEqual(indexById(expectedDisplayed));
        expect(getQueuedIds(device.app)).toEqual([]);
        expect(device.app.store.getState().sync.status).toBe('synced');
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: SCENARIO_COUNT });
  },
  TIMEOUT_MS,
);
