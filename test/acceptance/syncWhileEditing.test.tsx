import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Reminder } from '../../src/domain/reminder';
import { createTombstone, updateReminder } from '../../src/domain/reminderEdits';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import type { TestApp } from '../createTestApp';
import { advanceTime, mountApp } from '../renderApp';
import { createSyncedDevice, getOpenTexts } from '../sync/syncFixtures';
import { pressControl } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-20' });

describe('a reminder that sync changes while it is open in the Editor', () => {
  let device: TestApp;

  beforeEach(async () => {
    ({ device } = await createSyncedDevice([PARCEL]));
    await mountApp(device);
    await pressControl('button', /^Edit.*Parcel/);
  });

  async function pullVersion(reminder: Reminder) {
    await act(() => device.cloudStore.deliverRemoteChanges([reminder]));
  }

  it('keeps the draft', async () => {
    fireEvent.changeText(screen.getByLabelText('Reminder text'), 'Local text');

    await pullVersion(updateReminder(PARCEL, { text: 'Remote text' }, Date.now()));

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Local text');
  });

  it('keeps the pulled date when Save writes a new text', async () => {
    fireEvent.changeText(screen.getByLabelText('Reminder text'), 'Local text');
    await pullVersion(updateReminder(PARCEL, { dueDate: '2027-02-01' }, Date.now()));

    await pressControl('button', 'Save');

    expect(readStoredReminders(device.storage)).toMatchObject([
      { text: 'Local text', dueDate: '2027-02-01' },
    ]);
  });

  it('keeps the pulled text when Save writes a new date', async () => {
    fireEvent.press(screen.getByText('Tomorrow'));
    await pullVersion(updateReminder(PARCEL, { text: 'Remote text' }, Date.now()));

    await pressControl('button', 'Save');

    expect(readStoredReminders(device.storage)).toMatchObject([
      { text: 'Remote text', dueDate: '2027-01-09' },
    ]);
  });

  it('gets the whole schedule of the draft when Save writes a new date', async () => {
    fireEvent.press(screen.getByText('Tomorrow'));
    await pullVersion(updateReminder(PARCEL, { dueTime: '18:00', leadMinutes: 30 }, Date.now()));

    await pressControl('button', 'Save');

    expect(readStoredReminders(device.storage)).toMatchObject([
      { dueDate: '2027-01-09', dueTime: null, leadMinutes: 0 },
    ]);
  });

  it('keeps the pulled version when Save has no change to write', async () => {
    const pulledVersion = updateReminder(PARCEL, { text: 'Remote text' }, Date.now());
    await pullVersion(pulledVersion);

    await pressControl('button', 'Save');

    expect(readStoredReminders(device.storage)).toEqual([pulledVersion]);
  });

  it('keeps the draft when the change is a deletion', async () => {
    fireEvent.changeText(screen.getByLabelText('Reminder text'), 'Local text');

    await pullVersion(createTombstone(PARCEL, Date.now()));

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Local text');
  });

  it('is restored by Save when the change is a deletion', async () => {
    await pullVersion(createTombstone(PARCEL, Date.now()));

    await pressControl('button', 'Save');
    await advanceTime(2000);

    expect(device.cloudStore.cloud.getRecords()).toMatchObject([{ id: PARCEL.id, deleted: false }]);
  });

  it('is restored by Save when the change is a purge', async () => {
    device.cloudStore.cloud.appendChange(PARCEL.id, null);
    await act(() => device.cloudStore.emitChange());

    await pressControl('button', 'Save');

    expect(getOpenTexts(device)).toEqual(['Parcel']);
  });
});
