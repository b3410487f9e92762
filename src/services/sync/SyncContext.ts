import type { PlatformServices } from '../../platform/PlatformServices';
import type { ReminderAccess } from '../ReminderAccess';

/** The records in one cloud call: few enough to finish within its timeout on a slow network. */
export const SYNC_BATCH_SIZE = 200;

/** What each step of a sync run works with. */
export interface SyncContext extends Pick<
  PlatformServices,
  'cloudStore' | 'timeProvider' | 'logger'
> {
  reminderAccess: ReminderAccess;
}
