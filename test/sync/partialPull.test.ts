import { createTombstone, updateReminder } from '../../src/domain/reminderEdits';
import { moveOverdueToToday } from '../../src/redux/thunks/reminderThunks';
import { buildReminder } from '../buildReminder';
import { flushPromises, readStoredReminders } from '../createTestApp';
import { exportText } from '../importExport/transferSteps';
import { createSyncedDevice } from './syncFixtures';

const LATENCY_MS = 200;
const OVERDUE = buildReminder({ dueDate: '2027-01-06' });

/** Starts a pull of two pages, and returns once the first, which holds `record`, is stored. */
async function pullFirstPage({ cloudStore }, record) {
  cloudStore.cloud.pageSize = 1;
  cloudStore.latencyMs = LATENCY_MS;
  void cloudStore.deliverRemoteChanges([record, buildReminder()]);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
}

describe('between two pages of a pull', () => {
  it('Move to today keeps a pulled text', async () => {
    const { device } = await createSyncedDevice([OVERDUE]);
    await pullFirstPage(device, updateReminder(OVERDUE, { text: 'Edited' }, Date.now()));

    await device.store.dispatch(moveOverdueToToday());

    expect(readStoredReminders(device.storage)).toMatchObject([
      { text: 'Edited', dueDate: '2027-01-08' },
    ]);
  });

  it('Move to today keeps a pulled tombstone', async () => {
    const { device } = await createSyncedDevice([OVERDUE]);
    const tombstone = createTombstone(OVERDUE, Date.now());
    await pullFirstPage(device, tombstone);

    await device.store.dispatch(moveOverdueToToday());

    expect(readStoredReminders(device.storage)).toEqual([tombstone]);
  });

  it('an export includes a pulled reminder', async () => {
    const { device } = await createSyncedDevice();
    await pullFirstPage(device, OVERDUE);

    const text = await exportText(device);

    expect(JSON.parse(text).reminders).toEqual([OVERDUE]);
  });

  it('entering the background schedules the alert of a pulled reminder', async () => {
    const { device } = await createSyncedDevice();
    await pullFirstPage(device, buildReminder({ dueDate: '2027-01-09' }));

    device.lifecycle.setActive(false);
    await flushPromises();

    expect(device.scheduler.getScheduledTimes()).toEqual(['2027-01-09T09:00']);
  });
});
