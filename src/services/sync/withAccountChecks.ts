import type { CloudStore } from '../../platform/CloudStore';
import type { SyncContext } from './SyncContext';
import { verifyAccountId } from './verifyAccount';

/**
 * Returns the `cloudStore` of `context`, guarded against an account switch in the middle of a run:
 * no write is sent to another account, and no response from one is returned.
 */
export function withAccountChecks(context: SyncContext): CloudStore {
  const { cloudStore } = context;

  async function sendRead<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = await call();
    await verifyAccountId(context);
    return result;
  }

  async function sendWrite<Result>(call: () => Promise<Result>): Promise<Result> {
    await verifyAccountId(context);
    return sendRead(call);
  }

  return {
    isSignedIn: () => cloudStore.isSignedIn(),
    getAccountId: () => cloudStore.getAccountId(),
    ensureZone: () => sendWrite(() => cloudStore.ensureZone()),
    push: (records) => sendWrite(() => cloudStore.push(records)),
    pullChanges: (since) => sendRead(() => cloudStore.pullChanges(since)),
    purge: (tombstones) => sendWrite(() => cloudStore.purge(tombstones)),
    onChange: (handler) => cloudStore.onChange(handler),
  };
}
