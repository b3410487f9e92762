/** Ends a run that may not continue until the user resumes sync. */
export class SyncPausedError extends Error {
  override readonly name = 'SyncPausedError';
}
