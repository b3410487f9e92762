import { createTestApp, flushPromises, readStoredReminders } from '../../../test/createTestApp';
import type { RequestHandlers } from '../../bridge/dispatchRequest';
import { createFakeHost } from '../../test/createFakeHost';
import { createHostServices } from './createHostServices';

async function createServices(handlers: Partial<RequestHandlers> = {}) {
  const host = createFakeHost({ getCapabilities: () => ({ hasCloudKit: false }), ...handlers });
  return { ...(await createHostServices(host.bridge)), sendEvent: host.sendEvent };
}

describe('lifecycle', () => {
  it.each(['opened', 'shortcutPressed', 'tick'] as const)('reports %s as active', async (type) => {
    const { lifecycle, sendEvent } = await createServices();
    const handler = jest.fn();
    lifecycle.onChange(handler);

    sendEvent({ type });

    expect(handler.mock.calls).toEqual([[true]]);
  });
});

describe('logger', () => {
  it('sends a warning with its cause to the host', async () => {
    const logWarning = jest.fn();
    const { logger } = await createServices({ logWarning });

    logger.warn('Exporting failed.', new Error('Disk full'));

    expect(logWarning).toHaveBeenCalledWith({ message: 'Exporting failed. Error: Disk full' });
  });
});

describe('scheduler', () => {
  const fields = { id: 'n1', reminderId: 'r1', title: 'Call Ann', body: 'Due today' };

  it('hands a future notification to the host', async () => {
    const scheduleNotification = jest.fn();
    const { scheduler } = await createServices({ scheduleNotification });
    const notification = { ...fields, alertTimeMs: Date.now() + 1 };

    await scheduler.schedule(notification);

    expect(scheduleNotification).toHaveBeenCalledWith(notification);
  });

  it('rejects a notification whose time has come', async () => {
    const { scheduler } = await createServices({ scheduleNotification: jest.fn() });

    const result = scheduler.schedule({ ...fields, alertTimeMs: Date.now() });

    await expect(result).rejects.toThrow('not in the future');
  });

  it('reports a notification action', async () => {
    const { scheduler, sendEvent } = await createServices();
    const action = { type: 'snooze', notificationId: 'n1', reminderId: 'r1' } as const;
    const handler = jest.fn();
    scheduler.onAction(handler);

    sendEvent({ type: 'notificationAction', action });

    expect(handler).toHaveBeenCalledWith(action);
  });
});

describe('fileTransfer', () => {
  it('resolves to null when the open dialog is cancelled', async () => {
    const { fileTransfer } = await createServices({ pickFile: () => null });

    await expect(fileTransfer.pickFile()).resolves.toBeNull();
  });

  it('reports the size of a picked file without reading it', async () => {
    const readPickedFile = jest.fn();
    const pickFile = () => ({ sizeBytes: 60_000_000 });
    const { fileTransfer } = await createServices({ pickFile, readPickedFile });

    const file = await fileTransfer.pickFile();

    expect(file?.sizeBytes).toBe(60_000_000);
    expect(readPickedFile).not.toHaveBeenCalled();
  });
});

describe('links', () => {
  it('opens an incoming link in the Editor without saving it', async () => {
    const { links, sendEvent } = await createServices();
    const { store, storage } = await createTestApp({ links });

    sendEvent({ type: 'incomingUrl', url: 'jotbell://add?text=Buy%20milk' });
    await flushPromises();

    expect(store.getState().editor).toMatchObject({
      isOpen: true,
      form: { draft: { text: 'Buy milk' } },
    });
    expect(readStoredReminders(storage)).toEqual([]);
  });
});

describe('cloudStore', () => {
  const getCapabilities = () => ({ hasCloudKit: true });

  it('is signed out on a host without CloudKit', async () => {
    const { cloudStore } = await createServices();

    await expect(cloudStore.isSignedIn()).resolves.toBe(false);
  });

  it('asks a host with CloudKit for the account status', async () => {
    const performCloudKitOperation = () => '{"value":"available"}';
    const { cloudStore } = await createServices({ getCapabilities, performCloudKitOperation });

    await expect(cloudStore.isSignedIn()).resolves.toBe(true);
  });

  it('reports a CloudKit push as a change', async () => {
    const { cloudStore, sendEvent } = await createServices({ getCapabilities });
    const handler = jest.fn();
    cloudStore.onChange(handler);

    sendEvent({ type: 'cloudKitEvent', name: 'recordsChanged' });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
