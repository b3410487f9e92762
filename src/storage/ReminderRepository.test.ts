import { buildReminder } from '../../test/buildReminder';
import { buildStorageEntries } from '../../test/buildStorageEntries';
import { ReminderRepository } from './ReminderRepository';

const PARCEL = buildReminder({ text: 'Parcel' });
const NOTIFICATION_IDS = new Map([[PARCEL.id, ['notification-1']]]);

function createSyncedRepository() {
  const repository = new ReminderRepository();
  repository.applyChanges({ synced: [PARCEL] });
  return repository;
}

it('queues a change after the loaded queue', () => {
  const repository = new ReminderRepository();
  repository.load(buildStorageEntries([buildReminder(), buildReminder()]));

  repository.applyChanges({ queued: [PARCEL] });

  expect(repository.getReminders().get(PARCEL.id)?.queueSequence).toBe(3);
});

it('returns the keys of the reminders that it cannot load', () => {
  const storedValues = new Map([
    ...buildStorageEntries([PARCEL]),
    ['reminder:corrupt', '{'],
    ['settings', '{'],
  ]);

  expect(new ReminderRepository().load(storedValues)).toEqual(['reminder:corrupt']);
});

it('changes no other field with notificationIds', () => {
  const repository = createSyncedRepository();

  repository.applyChanges({ notificationIds: NOTIFICATION_IDS });

  expect(repository.getReminders().get(PARCEL.id)).toEqual({
    reminder: PARCEL,
    notificationIds: ['notification-1'],
    queueSequence: null,
  });
});

it('keeps notificationIds when a new version arrives', () => {
  const repository = createSyncedRepository();
  repository.applyChanges({ notificationIds: NOTIFICATION_IDS });

  repository.applyChanges({ synced: [{ ...PARCEL, text: 'Edited' }] });

  expect(repository.getReminders().get(PARCEL.id)?.notificationIds).toEqual(['notification-1']);
});

it('writes no notificationIds for a purged reminder', () => {
  const repository = createSyncedRepository();
  repository.applyChanges({ purgedIds: [PARCEL.id] });

  const { entries } = repository.applyChanges({ notificationIds: NOTIFICATION_IDS });

  expect(entries.size).toBe(0);
});

it('reports the version that a change replaces', () => {
  const edited = { ...PARCEL, text: 'Edited' };

  const applied = createSyncedRepository().applyChanges({ queued: [edited] });

  expect(applied).toMatchObject({ removed: [PARCEL], added: [edited] });
});

it('reports no replacement when a version only leaves the queue', () => {
  const repository = new ReminderRepository();
  repository.applyChanges({ queued: [PARCEL] });

  const applied = repository.applyChanges({ synced: [PARCEL] });

  expect(applied).toMatchObject({ removed: [], added: [] });
});
