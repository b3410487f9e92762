export type SyncStatus =
  | 'synced'
  | 'syncing'
  /** The last run failed and a retry is scheduled. */
  | 'waiting'
  | 'signedOut'
  | 'quotaExceeded'
  /** The account changed or its data was erased. Nothing syncs until the user resumes. */
  | 'paused';
