import type { CloudStore } from '../../platform/CloudStore';
import { TIMED_OUT, raceWithTimeout } from '../raceWithTimeout';
import { CloudError } from './CloudError';

const SYNC_TIMEOUT_MS = 15_000;

async function limitCall<Result>(methodName: string, call: Promise<Result>): Promise<Result> {
  const result = await raceWithTimeout(call, SYNC_TIMEOUT_MS);
  if (result !== TIMED_OUT) return result;
  throw new CloudError('unavailable', `${methodName} timed out after ${SYNC_TIMEOUT_MS} ms.`);
}

/** Returns `cloud` with a timeout on each call. A call that timed out can still take effect. */
export function withCallTimeouts(cloud: CloudStore): CloudStore {
  return {
    isSignedIn: () => limitCall('isSignedIn', cloud.isSignedIn()),
    getAccountId: () => limitCall('getAccountId', cloud.getAccountId()),
    ensureZone: () => limitCall('ensureZone', cloud.ensureZone()),
    push: (records) => limitCall('push', cloud.push(records)),
    pullChanges: (since) => limitCall('pullChanges', cloud.pullChanges(since)),
    purge: (tombstones) => limitCall('purge', cloud.purge(tombstones)),
    onChange: (handler) => cloud.onChange(handler),
  };
}
