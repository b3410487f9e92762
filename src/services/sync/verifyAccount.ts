import { INITIAL_SYNC_STATE } from '../../storage/syncState';
import { CloudError } from './CloudError';
import type { SyncContext } from './SyncContext';
import { SyncPausedError } from './SyncPausedError';

/** Makes the signed-in account the one that this device syncs with, and ends a pause. */
export async function bindSignedInAccount({ cloudStore, reminderAccess }: SyncContext) {
  const accountId = await cloudStore.getAccountId();
  await reminderAccess.applyReminderChanges({ syncState: { ...INITIAL_SYNC_STATE, accountId } });
}

export async function verifyAccountId({ cloudStore, reminderAccess }: SyncContext) {
  if ((await cloudStore.getAccountId()) !== reminderAccess.getSyncState().accountId) {
    throw new SyncPausedError('The signed-in account differs from the stored accountId.');
  }
}

/** Throws unless this device may sync with the signed-in account. The first account always may. */
export async function verifyAccount(context: SyncContext) {
  const { cloudStore, reminderAccess } = context;
  if (!(await cloudStore.isSignedIn())) throw new CloudError('signedOut', 'isSignedIn is false.');
  const { accountId, isPaused } = reminderAccess.getSyncState();
  if (isPaused) throw new SyncPausedError('The user erased the cloud zone.');
  if (accountId === null) await bindSignedInAccount(context);
  else await verifyAccountId(context);
}
