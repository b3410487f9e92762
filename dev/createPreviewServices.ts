import { Linking } from 'react-native';
import { browserServices } from '../desktop/web/browserServices';
import { createKeyCommands } from '../desktop/web/createKeyCommands';
import { WebDateTimePicker } from '../desktop/web/WebDateTimePicker';
import type { Density, PlatformServices } from '../src/platform/PlatformServices';
import { FakeLifecycle } from '../test/fakes/FakeLifecycle';
import { FakeLoginItem } from '../test/fakes/FakeLoginItem';
import { FakeScheduler } from '../test/fakes/FakeScheduler';
import { browserFileTransfer } from './browserFileTransfer';
import { PreviewStorage } from './PreviewStorage';
import { SharedCloudStore } from './SharedCloudStore';

interface PreviewOptions {
  scenario: string;
  device: string;
  density: Density;
}

export function createPreviewServices({ scenario, device, density }: PreviewOptions) {
  // A hidden tab stays active, so that it keeps syncing as a second device.
  const lifecycle = new FakeLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.setActive(true));

  return {
    ...browserServices,
    density,
    storage: new PreviewStorage(`jotbell-${scenario}-device-${device}`),
    cloudStore: new SharedCloudStore(`jotbell-${scenario}-cloud`),
    scheduler: new FakeScheduler(browserServices.timeProvider),
    fileTransfer: browserFileTransfer,
    DateTimePicker: WebDateTimePicker,
    lifecycle,
    links: { openUrl: (url: string) => Linking.openURL(url), onIncomingUrl: () => () => undefined },
    keyCommands: createKeyCommands(),
    loginItem: density === 'compact' ? new FakeLoginItem() : null,
  } satisfies PlatformServices;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
