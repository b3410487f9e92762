import type { DateTimePicker } from '../../src/platform/DateTimePicker';
import type { LoginItem } from '../../src/platform/LoginItem';
import type { Density, PlatformServices } from '../../src/platform/PlatformServices';
import { FakeCloudStore } from './FakeCloudStore';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyCommands } from './FakeKeyCommands';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeLogger } from './FakeLogger';
import { FakeScheduler } from './FakeScheduler';
import { FakeStorage } from './FakeStorage';
import { FakeSystemAppearance } from './FakeSystemAppearance';
import { FakeSystemPreferences } from './FakeSystemPreferences';
import { FakeTimeProvider } from './FakeTimeProvider';

/** Imports nothing from React Native, so that plain Node can run the store on these fakes. */
export function createFakeServices(timeProvider = new FakeTimeProvider()) {
  return {
    density: 'regular' as Density,
    storage: new FakeStorage(),
    cloudStore: new FakeCloudStore(),
    scheduler: new FakeScheduler(timeProvider),
    fileTransfer: new FakeFileTransfer(),
    timeProvider,
    DateTimePicker: (() => null) as DateTimePicker,
    lifecycle: new FakeLifecycle(),
    connectivity: new FakeConnectivity(),
    haptics: new FakeHaptics(),
    systemPreferences: new FakeSystemPreferences(),
    systemAppearance: new FakeSystemAppearance(),
    links: new FakeLinks(),
    keyCommands: new FakeKeyCommands(),
    loginItem: null as LoginItem | null,
    logger: new FakeLogger(),
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
