import { isJsonObject, isReminder } from '../../domain/reminderSchema';
import type { ChangePage } from '../../platform/CloudStore';
import { adoptCurrentZone } from './adoptCurrentZone';
import { CloudError, hasCloudErrorCode } from './CloudError';
import { mergeCloudRecords } from './mergeCloudRecords';
import type { SyncContext } from './SyncContext';

async function verifyZoneGeneration(context: SyncContext) {
  const isNewZone = await adoptCurrentZone(context);
  if (isNewZone) throw new CloudError('zoneMissing', 'The zone has a new zoneGenerationId.');
}

async function fetchPage(context: SyncContext, since: string | null): Promise<ChangePage> {
  const page = await context.cloudStore.pullChanges(since);
  // A token expires with its zone. Without one, only the generation shows a replaced zone.
  if (since === null) await verifyZoneGeneration(context);
  return page;
}

/** Stores `page` and, in the same write, the `changeToken` to continue from. */
async function storePage(
  context: SyncContext,
  page: Omit<ChangePage, 'changeToken'>,
  changeToken: string | null,
) {
  const { reminderAccess, logger } = context;
  const cloudRecords = page.records.filter(isReminder);
  const invalidCount = page.records.length - cloudRecords.length;
  if (invalidCount > 0) logger.warn(`Skipped ${invalidCount} invalid cloud records.`);

  const isRemovable = (id: string) =>
    reminderAccess.getReminders().get(id)?.queueSequence === null &&
    !cloudRecords.some((record) => record.id === id);
  const syncState = reminderAccess.getSyncState();
  const changes = {
    ...mergeCloudRecords(context, cloudRecords),
    purgedIds: page.purgedIds.filter(isRemovable),
    syncState: changeToken === syncState.changeToken ? undefined : { ...syncState, changeToken },
  };
  await reminderAccess.applyReminderChanges(changes, { hasMore: page.hasMore });
}

async function pullSinceToken(context: SyncContext) {
  let page: ChangePage;
  do {
    page = await fetchPage(context, context.reminderAccess.getSyncState().changeToken);
    await storePage(context, page, page.changeToken);
  } while (page.hasMore);
}

/**
 * Fetches the whole zone, then removes the uploaded records that are no longer in it. The expired
 * token stays stored until then, so that an interrupted refetch starts again.
 */
async function refetchZone(context: SyncContext) {
  const { reminderAccess } = context;
  const expiredToken = reminderAccess.getSyncState().changeToken;
  const absentIds = new Set(reminderAccess.getReminders().keys());
  let page: ChangePage | undefined;
  do {
    page = await fetchPage(context, page?.changeToken ?? null);
    await storePage(context, page, expiredToken);
    for (const record of page.records) {
      if (isJsonObject(record) && typeof record.id === 'string') absentIds.delete(record.id);
      // A record without a readable id could be any reminder, so none is known to be absent.
      else absentIds.clear();
    }
  } while (page.hasMore);
  const removals = { records: [], purgedIds: [...absentIds], hasMore: false };
  await storePage(context, removals, page.changeToken);
}

/** Pulls and stores the cloud's changes, page by page. */
export async function pullChanges(context: SyncContext) {
  try {
    await pullSinceToken(context);
  } catch (error) {
    if (!hasCloudErrorCode(error, 'tokenExpired')) throw error;
    await refetchZone(context);
  }
}
