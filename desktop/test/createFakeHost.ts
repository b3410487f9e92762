import { dispatchRequest } from '../bridge/dispatchRequest';
import type { RequestHandlers } from '../bridge/dispatchRequest';
import { HostBridge } from '../bridge/HostBridge';
import type { HostEvent } from '../bridge/protocol';

/** Joins the page's and the host's ends of the bridge. A method without a handler rejects. */
export function createFakeHost(handlers: Partial<RequestHandlers> = {}) {
  const bridge = new HostBridge((json) => dispatchRequest(handlers as RequestHandlers, json));
  return { bridge, sendEvent: (event: HostEvent) => bridge.dispatchEvent(JSON.stringify(event)) };
}
