import { createRoot } from 'react-dom/client';
import { WebApp } from '../desktop/web/WebApp';
import { createAppStore } from '../src/redux/createAppStore';
import { createFakeControls } from './createFakeControls';
import { createPreviewServices } from './createPreviewServices';
import { DebugPanel } from './DebugPanel';
import { seedScenario } from './seedScenario';

const query = new URLSearchParams(location.search);
const scenario = query.get('scenario') ?? 'sample';
const services = createPreviewServices({
  scenario,
  device: query.get('device') ?? 'default',
  density: query.get('density') === 'compact' ? 'compact' : 'regular',
});
await seedScenario(scenario, services);
const controls = createFakeControls(services, query);
const store = createAppStore(services);

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root".');
createRoot(rootElement).render(
  <>
    <WebApp store={store} services={services} />
    {query.has('debugPanel') && <DebugPanel services={services} controls={controls} />}
  </>,
);
