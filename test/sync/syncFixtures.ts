import { DAY_MS } from '../../src/domain/calendar';
import type { Reminder } from '../../src/domain/reminder';
import { syncNow } from '../../src/redux/thunks/syncThunks';
import { createTestApp, flushPromises, readStoredRecords } from '../createTestApp';
import type { TestApp, TestAppOptions } from '../createTestApp';
import { FakeCloud } from '../fakes/FakeCloud';
import { FakeCloudStore } from '../fakes/FakeCloudStore';

/** Returns the cloud of an account whose zone holds `records`. */
export function createCloud(records: readonly Reminder[] = [], accountId?: string): FakeCloud {
  const cloud = new FakeCloud(accountId);
  cloud.ensureZone();
  records.forEach((record) => cloud.saveRecord(record));
  return cloud;
}

export function launchDevice(cloud: FakeCloud, options: TestAppOptions = {}) {
  return createTestApp({ cloudStore: new FakeCloudStore(cloud), ...options });
}

/** Returns a device that holds `reminders` and has never been signed in. */
export function createSignedOutDevice(reminders: readonly Reminder[] = []) {
  const cloudStore = new FakeCloudStore();
  cloudStore.isSignedOut = true;
  return createTestApp({ cloudStore, reminders });
}

/** Returns a device that has pulled `records`, and its cloud. */
export async function createSyncedDevice(records: readonly Reminder[] = []) {
  const cloud = createCloud(records);
  return { cloud, device: await launchDevice(cloud) };
}

/** Returns two devices that have pulled `records`, and the cloud that they share. */
export async function createSyncedPair(records: readonly Reminder[] = []) {
  const cloud = createCloud(records);
  return { cloud, deviceA: await launchDevice(cloud), deviceB: await launchDevice(cloud) };
}

/** Runs one sync on each device, in order. */
export async function syncDevices(...devices: TestApp[]) {
  for (const { store } of devices) {
    await store.dispatch(syncNow());
    await flushPromises();
  }
}

export function disconnectDevices(...devices: TestApp[]) {
  devices.forEach(({ cloudStore }) => cloudStore.disconnect());
}

/** Brings each device online, in order, and lets it sync. */
export async function reconnectDevices(...devices: TestApp[]) {
  for (const { cloudStore, connectivity } of devices) {
    cloudStore.reconnect();
    connectivity.emitReconnect();
    await flushPromises();
  }
}

/** Moves the clock without running timers. */
export function skipDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

/** Returns the texts of the open reminders, sorted. */
export function getOpenTexts({ store }: TestApp): string[] {
  const { open } = store.getState().reminders;
  return open.map(({ text }) => text).sort();
}

/** Returns the texts of the cloud's records, sorted. */
export function getCloudTexts(cloud: FakeCloud): string[] {
  const records = cloud.getRecords();
  return records.map(({ text }) => text).sort();
}

export function getQueuedIds({ storage }: Pick<TestApp, 'storage'>): string[] {
  return Array.from(readStoredRecords(storage).values())
    .filter(({ queueSequence }) => queueSequence !== null)
    .map(({ reminder }) => reminder.id);
}

export function getSyncStatus({ store }: TestApp) {
  return store.getState().sync.status;
}
