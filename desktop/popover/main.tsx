import { createRoot } from 'react-dom/client';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createAppStore } from '../../src/redux/createAppStore';
import { ensureStorageLoaded } from '../../src/redux/thunks/storageThunks';
import { connectToHost } from '../bridge/connectToHost';
import { browserServices } from '../web/browserServices';
import { createKeyCommands } from '../web/createKeyCommands';
import { WebDateTimePicker } from '../web/WebDateTimePicker';
import { focusQuickAddOnOpen } from './focusQuickAddOnOpen';
import { growTextAreas } from './growTextAreas';
import { logUncaughtErrors } from './logUncaughtErrors';
import { PopoverApp } from './PopoverApp';
import { createHostServices } from './services/createHostServices';
import { startHostUpdates } from './startHostUpdates';

async function startPopover() {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with the id "root".');

  const bridge = connectToHost();
  const keyCommands = createKeyCommands(() => void bridge.sendRequest('hidePopover'));
  growTextAreas();
  const services: PlatformServices = {
    ...browserServices,
    ...(await createHostServices(bridge)),
    density: 'compact',
    DateTimePicker: WebDateTimePicker,
    keyCommands,
  };
  logUncaughtErrors(services.logger);
  const store = createAppStore(services);
  await store.dispatch(ensureStorageLoaded());

  startHostUpdates(store, bridge, services.logger);
  focusQuickAddOnOpen(store, bridge, keyCommands.emitCommand);
  createRoot(rootElement).render(
    <PopoverApp
      store={store}
      services={services}
      onReady={() => void bridge.sendRequest('reportPageReady')}
    />,
  );
}

void startPopover();
