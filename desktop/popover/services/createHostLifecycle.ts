import type { AppLifecycle } from '../../../src/platform/AppLifecycle';
import { HandlerList } from '../../../src/services/HandlerList';
import type { HostBridge } from '../../bridge/HostBridge';

const ACTIVATION_EVENTS = ['opened', 'shortcutPressed', 'tick'] as const;

/** Always active, so that the clock, the icon's count and sync keep running while it is hidden. */
export function createHostLifecycle(bridge: HostBridge): AppLifecycle {
  const handlers = new HandlerList<[boolean]>();
  for (const type of ACTIVATION_EVENTS) bridge.onEvent(type, () => handlers.callAll(true));
  return { isActive: () => true, onChange: handlers.add };
}
