import { buildReminder } from '../../test/buildReminder';
import { createTestApp } from '../../test/createTestApp';
import { syncStatusChanged } from './slices/syncSlice';

const PARCEL = buildReminder({ text: 'Parcel' });

/** Returns an app that has applied `PARCEL` as the first of several batches. */
async function createAppInBulkChange() {
  const { store } = await createTestApp();
  store.dispatch(syncStatusChanged('syncing'));
  const access = store.dispatch((_dispatch, _getState, { reminderAccess }) => reminderAccess);
  await access.applyReminderChanges({ synced: [PARCEL] }, { hasMore: true });
  return { access, getListedTexts: () => store.getState().reminders.open.map(({ text }) => text) };
}

it('lists a batch within a second when the next one never comes', async () => {
  const { getListedTexts } = await createAppInBulkChange();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getListedTexts()).toEqual(['Parcel']);
});

it('lists only the last version of a reminder that two batches hold', async () => {
  const { access, getListedTexts } = await createAppInBulkChange();

  void access.applyReminderChanges({ synced: [{ ...PARCEL, text: 'Second' }] }, { hasMore: true });
  await access.applyReminderChanges({ synced: [{ ...PARCEL, text: 'Third' }] });

  expect(getListedTexts()).toEqual(['Third']);
});
