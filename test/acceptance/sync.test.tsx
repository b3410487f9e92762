import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { addReminder } from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { buildReminder } from '../buildReminder';
import type { TestApp } from '../createTestApp';
import { FakeCloud } from '../fakes/FakeCloud';
import { advanceTime, mountApp } from '../renderApp';
import {
  createSignedOutDevice,
  createSyncedDevice,
  createSyncedPair,
  disconnectDevices,
  getCloudTexts,
  getOpenTexts,
  skipDays,
} from '../sync/syncFixtures';
import { pressControl } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-20' });
const BANNER_TEXT = 'Saved on this device only';

async function renderSyncedDevice() {
  const { device } = await createSyncedDevice([PARCEL]);
  return mountApp(device);
}

/** Lets a sync run meet the condition that `setCondition` creates. */
async function syncUnderCondition(device: TestApp, setCondition: (device: TestApp) => unknown) {
  await act(async () => {
    await setCondition(device);
    void device.cloudStore.emitChange();
  });
  await advanceTime(0);
}

const signOut = ({ cloudStore }: TestApp) => (cloudStore.isSignedOut = true);
const signIn = ({ cloudStore }: TestApp) => (cloudStore.isSignedOut = false);
const switchAccount = ({ cloudStore }: TestApp) => (cloudStore.cloud = new FakeCloud('account-2'));
const eraseCloudData = ({ cloudStore }: TestApp) => cloudStore.cloud.eraseZone();
const addLatency = ({ cloudStore }: TestApp) => (cloudStore.latencyMs = 5000);

function exceedQuota({ cloudStore, store }: TestApp) {
  cloudStore.cloud.saveFailure = { code: 'quotaExceeded', retryAfterMs: null };
  return store.dispatch(addReminder(buildDraft()));
}

it('check 9: shows a reminder added on device A on device B within a minute', async () => {
  const { deviceA, deviceB } = await createSyncedPair();
  deviceB.cloudStore.receivesChangeEvents = false;
  await mountApp(deviceA);

  fireEvent.changeText(screen.getByLabelText('New reminder'), 'Call plumber');
  fireEvent(screen.getByLabelText('New reminder'), 'submitEditing');
  await pressControl('button', 'Save');
  screen.unmount();
  await mountApp(deviceB);
  await advanceTime(60_000);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Call plumber');
});

describe('the device-only banner', () => {
  it('shows on a device that launches signed out', async () => {
    await mountApp(await createSignedOutDevice());

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['a sign-out', signOut],
    ['an account switch', switchAccount],
    ['the erasure of the cloud data', eraseCloudData],
  ])('shows after %s', async (_title, setCondition) => {
    const device = await renderSyncedDevice();

    await syncUnderCondition(device, setCondition);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('stays hidden while a signed-in device is offline', async () => {
    const device = await renderSyncedDevice();

    await syncUnderCondition(device, disconnectDevices);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('disappears after a sign-in', async () => {
    const device = await mountApp(await createSignedOutDevice());

    await syncUnderCondition(device, signIn);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the time of the last sync', async () => {
    await renderSyncedDevice();

    await pressControl('button', 'Settings');

    expect(screen.getByText('Synced at 10:00')).toBeOnTheScreen();
  });

  it.each([
    ['Syncing…', addLatency],
    ['Waiting to sync · Synced at 10:00', disconnectDevices],
    ['Not signed in to cloud', signOut],
    ['iCloud is full · Synced at 10:00', exceedQuota],
    ['Sync is paused', switchAccount],
  ])('shows the status "%s"', async (expectedText, setCondition) => {
    const device = await renderSyncedDevice();
    await pressControl('button', 'Settings');

    await syncUnderCondition(device, setCondition);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the date of a last sync before today', async () => {
    const { device } = await createSyncedDevice();
    disconnectDevices(device);
    skipDays(2);
    device.lifecycle.setActive(true);
    await mountApp(device);

    await pressControl('button', 'Settings');

    expect(screen.getByText(/Last synced: .*Jan.*10:00/)).toBeOnTheScreen();
  });

  it('syncs when the status is pressed', async () => {
    const device = await renderSyncedDevice();
    await pressControl('button', 'Settings');
    device.cloudStore.cloud.saveRecord(buildReminder({ text: 'Form' }));

    await pressControl('button', /^iCloud/);

    expect(getOpenTexts(device)).toEqual(['Form', 'Parcel']);
  });

  it('stays paused when the status is pressed', async () => {
    const device = await renderSyncedDevice();
    await syncUnderCondition(device, switchAccount);
    await pressControl('button', 'Settings');

    await pressControl('button', /^iCloud/);

    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  });

  it.each([
    ['an account switch', switchAccount],
    ['the erasure of the cloud data', eraseCloudData],
  ])('uploads with "Sync with this iCloud" after %s', async (_title, setCondition) => {
    const device = await renderSyncedDevice();
    await syncUnderCondition(device, setCondition);
    await pressControl('button', 'Settings');

    await pressControl('button', 'Sync with this iCloud');

    expect(getCloudTexts(device.cloudStore.cloud)).toEqual(['Parcel']);
    expect(screen.queryByText('Sync with this iCloud')).not.toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  it('shows the changes in the cloud', async () => {
    const { cloudStore } = await renderSyncedDevice();
    cloudStore.cloud.saveRecord(buildReminder({ text: 'Form' }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(screen.getByRole('checkbox', { name: 'Form' })).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 4999, isRefreshing: true },
    { elapsedMs: 5000, isRefreshing: false },
  ])(
    'has refreshing $isRefreshing after $elapsedMs ms of a 5 s sync',
    async ({ elapsedMs, isRefreshing }) => {
      addLatency(await renderSyncedDevice());

      fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
      await advanceTime(elapsedMs);

      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(isRefreshing);
    },
  );
});
