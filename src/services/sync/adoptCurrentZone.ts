import type { SyncContext } from './SyncContext';

/**
 * Creates the zone if it is missing. When its generation is new to this device, queues every
 * record for upload, clears the change token and returns true.
 */
export async function adoptCurrentZone(context: SyncContext): Promise<boolean> {
  const { cloudStore, reminderAccess } = context;
  const zoneGenerationId = await cloudStore.ensureZone();
  const syncState = reminderAccess.getSyncState();
  if (zoneGenerationId === syncState.zoneGenerationId) return false;

  const queued = Array.from(reminderAccess.getReminders().values())
    .filter(({ queueSequence }) => queueSequence === null)
    .map(({ reminder }) => reminder);
  await reminderAccess.applyReminderChanges({
    queued,
    syncState: { ...syncState, zoneGenerationId, changeToken: null },
  });
  return true;
}
