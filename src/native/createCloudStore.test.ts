import { HandlerList } from '../services/HandlerList';
import { signedOutCloudStore } from '../services/sync/signedOutCloudStore';
import { createCloudStore } from './createCloudStore';
import type { NativeCloudKitEvent } from './specs/NativeCloudKit';

const PUSH_EVENT: NativeCloudKitEvent = { id: 'event-1', name: 'recordsChanged' };

let mockNativeModule: unknown = null;

jest.mock('./specs/NativeCloudKit', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
}));

function installNativeModule() {
  const handlers = new HandlerList<[NativeCloudKitEvent], Promise<void>>();
  const nativeModule = {
    performOperation: jest.fn(),
    startEvents: jest.fn(),
    finishEvent: jest.fn(),
    onEvent: (handler: () => Promise<void>) => ({ remove: handlers.add(handler) }),
  };
  mockNativeModule = nativeModule;
  const emitPush = () => Promise.allSettled(handlers.callAll(PUSH_EVENT));
  return { nativeModule, emitPush };
}

it('returns the signed-out store where the native module is absent', () => {
  mockNativeModule = null;

  expect(createCloudStore()).toBe(signedOutCloudStore);
});

it('sends operations to the native module', async () => {
  const { nativeModule } = installNativeModule();
  nativeModule.performOperation.mockResolvedValue('{"value":"available"}');

  await createCloudStore().isSignedIn();

  expect(nativeModule.performOperation).toHaveBeenCalledWith('getAccountStatus', '{}');
});

it('receives a push that the native module held until startEvents', () => {
  const { nativeModule, emitPush } = installNativeModule();
  nativeModule.startEvents.mockImplementation(emitPush);
  const handler = jest.fn().mockResolvedValue(undefined);

  createCloudStore().onChange(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('leaves an event unfinished while its handler runs', async () => {
  const { nativeModule, emitPush } = installNativeModule();
  createCloudStore().onChange(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  void emitPush();
  await jest.advanceTimersByTimeAsync(999);

  expect(nativeModule.finishEvent).not.toHaveBeenCalled();
});

it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('The handler failed.'))],
])('finishes an event when its handler %s', async (_description, handler) => {
  const { nativeModule, emitPush } = installNativeModule();
  createCloudStore().onChange(handler);

  await emitPush();

  expect(nativeModule.finishEvent).toHaveBeenCalledWith(PUSH_EVENT.id);
});

it('stops calling a handler after it unsubscribes', async () => {
  const { emitPush } = installNativeModule();
  const handler = jest.fn();
  const unsubscribe = createCloudStore().onChange(handler);
  unsubscribe();

  await emitPush();

  expect(handler).not.toHaveBeenCalled();
});
