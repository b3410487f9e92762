import type { Reminder } from '../../src/domain/reminder';
import { createAppStore } from '../../src/redux/createAppStore';
import { resumeSync, syncNow } from '../../src/redux/thunks/syncThunks';
import { CloudKitStore } from '../../src/services/sync/cloudKit/CloudKitStore';
import { buildReminder } from '../buildReminder';
import { buildStorageEntries } from '../buildStorageEntries';
import { flushPromises, readStoredReminders } from '../createTestApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeCloudKitAccount, FakeCloudKitClient } from '../fakes/FakeCloudKitClient';
import { FakeStorage } from '../fakes/FakeStorage';

const REMINDER = buildReminder();

/** Launches the real store and sync engine on `CloudKitStore`. */
async function launchDevice(account: FakeCloudKitAccount, reminders: Reminder[] = []) {
  const client = new FakeCloudKitClient(account);
  const storage = new FakeStorage(buildStorageEntries(reminders));
  const cloudStore = new CloudKitStore(client);
  const store = createAppStore({ ...createFakeServices(), storage, cloudStore });
  await flushPromises();
  return { client, storage, store };
}

it('delivers a reminder to another device through a silent push', async () => {
  const account = new FakeCloudKitAccount();
  const { storage } = await launchDevice(account);

  await launchDevice(account, [REMINDER]);

  expect(readStoredReminders(storage)).toEqual([REMINDER]);
});

it('refills a zone that another device has recreated', async () => {
  const account = new FakeCloudKitAccount();
  await launchDevice(account, [REMINDER]);
  account.deleteZone('zoneNotFound');

  const { storage } = await launchDevice(account);

  expect(readStoredReminders(storage)).toEqual([REMINDER]);
});

it('keeps a reminder through a refetch when its cloud payload is invalid', async () => {
  const account = new FakeCloudKitAccount();
  const { storage, store } = await launchDevice(account, [REMINDER]);
  account.writePayload(REMINDER.id, '');
  account.expireTokens();

  await store.dispatch(syncNow());

  expect(readStoredReminders(storage)).toEqual([REMINDER]);
});

it('creates no zone in another account when the account event is lost', async () => {
  const { client, store } = await launchDevice(new FakeCloudKitAccount(), [REMINDER]);
  client.account = new FakeCloudKitAccount('_user-2');
  client.operationNames = [];

  await store.dispatch(syncNow());

  expect(client.operationNames).not.toContain('saveZone');
});

it('pauses after the user erases the zone', async () => {
  const account = new FakeCloudKitAccount();
  const { store } = await launchDevice(account, [REMINDER]);
  account.deleteZone('userDeletedZone');

  await store.dispatch(syncNow());

  expect(store.getState().sync.status).toBe('paused');
});

it('refills an erased zone when the user resumes', async () => {
  const account = new FakeCloudKitAccount();
  const { store } = await launchDevice(account, [REMINDER]);
  account.deleteZone('userDeletedZone');
  await store.dispatch(syncNow());

  await store.dispatch(resumeSync());

  expect(account.findRecord(REMINDER.id)?.payload).toBe(JSON.stringify(REMINDER));
});
