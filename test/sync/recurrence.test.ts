import { getSuccessorId } from '../../src/domain/completion';
import { deleteReminder, setReminderDone } from '../../src/redux/thunks/reminderThunks';
import { buildReminder } from '../buildReminder';
import type { TestApp } from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  createSyncedPair,
  disconnectDevices,
  getOpenTexts,
  reconnectDevices,
  skipDays,
} from './syncFixtures';

const DAILY = buildReminder({
  text: 'Water the plants',
  dueDate: '2027-01-08',
  recurrenceRule: { frequency: 'daily', startDate: '2027-01-08', dueTime: null, leadMinutes: 0 },
});
const SUCCESSOR_ID = getSuccessorId(DAILY.id);

function getOpenReminders({ store }: TestApp) {
  return store.getState().reminders.open;
}

describe('two devices that complete one recurring reminder offline', () => {
  it.each([0, 3])('end with one equal successor when %i days lie between', async (dayCount) => {
    const { deviceA, deviceB } = await createSyncedPair([DAILY]);
    disconnectDevices(deviceA, deviceB);
    await deviceA.store.dispatch(setReminderDone(DAILY.id, true));
    skipDays(dayCount);
    await deviceB.store.dispatch(setReminderDone(DAILY.id, true));

    await reconnectDevices(deviceA, deviceB);

    expect(getOpenReminders(deviceA)).toMatchObject([{ id: SUCCESSOR_ID }]);
    expect(getOpenReminders(deviceB)).toEqual(getOpenReminders(deviceA));
  });

  it.each(['first', 'last'])('keep an edited successor that is uploaded %s', async (order) => {
    const { deviceA, deviceB } = await createSyncedPair([DAILY]);
    disconnectDevices(deviceA, deviceB);
    await deviceA.store.dispatch(setReminderDone(DAILY.id, true));
    await editReminder(deviceA, SUCCESSOR_ID, { text: 'Edited' });
    skipDays(1);
    await deviceB.store.dispatch(setReminderDone(DAILY.id, true));

    await reconnectDevices(...(order === 'first' ? [deviceA, deviceB] : [deviceB, deviceA]));

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([['Edited'], ['Edited']]);
  });

  it('do not bring back a deleted successor', async () => {
    const { deviceA, deviceB } = await createSyncedPair([DAILY]);
    disconnectDevices(deviceA, deviceB);
    await deviceA.store.dispatch(setReminderDone(DAILY.id, true));
    await deviceA.store.dispatch(deleteReminder(SUCCESSOR_ID));
    skipDays(1);
    await deviceB.store.dispatch(setReminderDone(DAILY.id, true));

    await reconnectDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(getOpenTexts)).toEqual([[], []]);
  });

  it('do not reopen a completed successor', async () => {
    const { deviceA, deviceB } = await createSyncedPair([DAILY]);
    disconnectDevices(deviceA, deviceB);
    await deviceA.store.dispatch(setReminderDone(DAILY.id, true));
    await deviceA.store.dispatch(setReminderDone(SUCCESSOR_ID, true));
    await jest.advanceTimersByTimeAsync(1000);
    await deviceB.store.dispatch(setReminderDone(DAILY.id, true));

    await reconnectDevices(deviceA, deviceB);

    expect(getOpenReminders(deviceB)).toMatchObject([{ dueDate: '2027-01-10' }]);
  });
});
