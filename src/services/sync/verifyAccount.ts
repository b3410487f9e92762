import { CloudError } from './CloudError';
import type { SyncContext } from './SyncContext';

export class SyncPausedError extends Error {
  override readonly name = 'SyncPausedError';
}

/** Returns the id of the signed-in account, and throws unless this device may sync with it. */
export async function verifyAccount({ cloudStore, reminderAccess }: SyncContext): Promise<string> {
  if (!(await cloudStore.isSignedIn())) throw new CloudError('signedOut', 'isSignedIn is false.');
  const accountId = await cloudStore.getAccountId();
  const syncState = reminderAccess.getSyncState();
  if (syncState.isPaused) throw new SyncPausedError('The user erased the cloud zone.');
  if (syncState.accountId !== null && syncState.accountId !== accountId) {
    throw new SyncPausedError('The signed-in account differs from the stored accountId.');
  }
  return accountId;
}
