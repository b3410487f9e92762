import { buildDraft } from '../../../test/buildDraft';
import { buildReminder } from '../../../test/buildReminder';
import {
  createTestApp,
  launchTestApp,
  readStoredRecords,
  readStoredReminders,
  restartTestApp,
} from '../../../test/createTestApp';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { addReminder, deleteReminder, setReminderDone } from './reminderThunks';
import { ensureStorageLoaded, retryFailedWrite } from './storageThunks';

const CORRUPT_VALUES = ['{"reminder":{"id"', 'null', '{"reminder":{"id":7}}'];

it('loads a saved reminder after a restart', async () => {
  const app = await createTestApp();
  await app.store.dispatch(addReminder(buildDraft({ text: 'Parcel' })));

  const { store } = await restartTestApp(app);

  expect(store.getState().reminders.open).toMatchObject([{ text: 'Parcel' }]);
});

it('joins a load that is in progress', async () => {
  const { store } = launchTestApp({ reminders: [buildReminder()] });

  await store.dispatch(ensureStorageLoaded());

  expect(store.getState().reminders.open).toHaveLength(1);
});

it('writes the format version on first launch', async () => {
  const { storage } = await createTestApp();

  expect(storage.values.get('formatVersion')).toBe('1');
});

it('refuses storage of a newer format version without writing to it', async () => {
  const { store, storage } = await createTestApp({
    storage: new FakeStorage([['formatVersion', '2']]),
  });

  expect(store.getState().storage.loadStatus).toBe('newerFormat');
  expect(storage.writtenKeys).toEqual([]);
});

it('writes a reminder with its queue entry under one key', async () => {
  const { store, storage } = await createTestApp();
  storage.writtenKeys.length = 0;

  const id = await store.dispatch(addReminder(buildDraft()));

  expect(storage.writtenKeys).toEqual([[`reminder:${id}`]]);
  expect(readStoredRecords(storage).get(id).queueSequence).toBe(1);
});

it('stores a deletion as a tombstone whose deletedAt equals its updatedAt', async () => {
  const reminder = buildReminder();
  const { store, storage } = await createTestApp({
    now: '2027-01-08T10:00',
    reminders: [reminder],
  });

  await store.dispatch(deleteReminder(reminder.id));

  const deletedAt = '2027-01-08T10:00:00.000Z';
  expect(readStoredReminders(storage)).toEqual([
    { ...reminder, deleted: true, deletedAt, updatedAt: deletedAt },
  ]);
});

it('keeps unknown fields through an edit', async () => {
  const reminder = { ...buildReminder(), priority: { level: 2 } };
  const { store, storage } = await createTestApp({ reminders: [reminder] });

  await store.dispatch(setReminderDone(reminder.id, true));

  expect(readStoredReminders(storage)).toMatchObject([{ done: true, priority: { level: 2 } }]);
});

it.each(CORRUPT_VALUES)('loads the other reminders beside the corrupt value %s', async (json) => {
  const storage = new FakeStorage([['reminder:corrupt', json]]);

  const { store } = await createTestApp({ storage, reminders: [buildReminder()] });

  expect(store.getState().reminders.open).toHaveLength(1);
});

it.each(CORRUPT_VALUES)('leaves the corrupt value %s in storage', async (json) => {
  const { storage } = await createTestApp({
    storage: new FakeStorage([['reminder:corrupt', json]]),
  });

  expect(storage.values.get('reminder:corrupt')).toBe(json);
});

it('writes nothing after a failed read', async () => {
  const storage = new FakeStorage();
  storage.isReadFailing = true;

  await createTestApp({ storage, reminders: [buildReminder()] });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(storage.writtenKeys).toEqual([]);
});

it('stores the entries of a failed write on retry', async () => {
  const { store, storage } = await createTestApp();
  storage.isWriteFailing = true;
  await store.dispatch(addReminder(buildDraft({ text: 'Parcel' })));
  storage.isWriteFailing = false;

  await store.dispatch(retryFailedWrite());

  expect(readStoredReminders(storage)).toMatchObject([{ text: 'Parcel' }]);
});
