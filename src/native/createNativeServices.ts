import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PlatformServices } from '../platform/PlatformServices';
import { adaptAsyncStorage } from '../storage/adaptAsyncStorage';
import { createCloudStore } from './createCloudStore';
import { createConnectivity } from './createConnectivity';
import { createLifecycle } from './createLifecycle';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { keyCommands } from './keyCommands';
import { links } from './links';
import { logger } from './logger';
import { createNotifeeScheduler } from './notifee/createNotifeeScheduler';
import { systemAppearance } from './systemAppearance';
import { systemPreferences } from './systemPreferences';
import { timeProvider } from './timeProvider';

/** Names the file that holds the user's data, so it must not change between versions. */
const DATABASE_NAME = 'jotbell';

/** Creates the services of the iOS and Android apps. */
export function createNativeServices(): PlatformServices {
  return {
    density: 'regular',
    storage: adaptAsyncStorage(createAsyncStorage(DATABASE_NAME)),
    cloudStore: createCloudStore(),
    scheduler: createNotifeeScheduler(logger),
    fileTransfer,
    timeProvider,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    lifecycle: createLifecycle(),
    connectivity: createConnectivity(),
    haptics,
    systemPreferences,
    systemAppearance,
    links,
    keyCommands,
    loginItem: null,
    logger,
  };
}
