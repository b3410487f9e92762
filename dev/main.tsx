import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { browserServices } from '../desktop/web/browserServices';
import { createKeyCommands } from '../desktop/web/createKeyCommands';
import { WebApp } from '../desktop/web/WebApp';
import { toWallClock } from '../src/domain/timeZone';
import type { PlatformServices } from '../src/platform/PlatformServices';
import { createAppStore } from '../src/redux/createAppStore';
import { adaptAsyncStorage } from '../src/storage/adaptAsyncStorage';
import { buildStorageEntries } from '../test/buildStorageEntries';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { createSampleReminders } from './createSampleReminders';

const storage = adaptAsyncStorage(createAsyncStorage('jotbell-sample'));
if ((await storage.getAll()).size === 0) {
  const { date } = toWallClock(Date.now(), browserServices.timeProvider.getTimeZone());
  await storage.setMany(buildStorageEntries(createSampleReminders(date, Date.now())));
}

const services: PlatformServices = {
  ...createFakeServices(),
  ...browserServices,
  storage,
  keyCommands: createKeyCommands(),
};

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root".');
createRoot(rootElement).render(<WebApp store={createAppStore(services)} services={services} />);
