import type { Logger } from '../../../src/platform/Logger';
import type { HostBridge } from '../../bridge/HostBridge';

/** Writes to the host's log, because WebKit discards the console output of an ephemeral page. */
export function createHostLogger(bridge: HostBridge): Logger {
  return {
    warn: (...parts) =>
      void bridge.sendRequest('logWarning', { message: parts.map(String).join(' ') }),
  };
}
