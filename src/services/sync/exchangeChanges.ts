import { adoptCurrentZone } from './adoptCurrentZone';
import { hasCloudErrorCode } from './CloudError';
import { pullChanges } from './pullChanges';
import { purgeUploadedTombstones } from './purgeTombstones';
import { pushQueue } from './pushQueue';
import type { SyncContext } from './SyncContext';

async function pushThenPull(context: SyncContext) {
  // A refused record, as in a full iCloud, does not keep other devices' changes from arriving.
  const pushError = await pushQueue(context);
  await pullChanges(context);
  await purgeUploadedTombstones(context);
  if (pushError) throw pushError;
}

/** One sync run: pushes, pulls and purges. A missing zone is created and refilled. */
export async function exchangeChanges(context: SyncContext) {
  if (context.reminderAccess.getSyncState().zoneGenerationId === null) {
    await adoptCurrentZone(context);
  }
  try {
    await pushThenPull(context);
  } catch (error) {
    if (!hasCloudErrorCode(error, 'zoneMissing')) throw error;
    await adoptCurrentZone(context);
    await pushThenPull(context);
  }
}
