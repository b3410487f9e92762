import type { AppLifecycle } from '../../platform/AppLifecycle';
import { INITIAL_SYNC_STATE } from '../../storage/syncState';
import { createSerialRunner } from '../createSerialRunner';
import { raceWithTimeout } from '../raceWithTimeout';
import { CloudError } from './CloudError';
import { exchangeChanges } from './exchangeChanges';
import { purgeTombstonesIfNeverSynced } from './purgeTombstones';
import type { SyncContext } from './SyncContext';
import type { SyncStatus } from './SyncStatus';
import { SyncPausedError, verifyAccount } from './verifyAccount';
import { withCallTimeouts } from './withCallTimeouts';

const POLL_INTERVAL_MS = 30_000;
/** Keeps the run out of the frames that animate the change, and joins quick changes in one push. */
const LOCAL_CHANGE_DELAY_MS = 500;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Dependencies extends SyncContext {
  lifecycle: AppLifecycle;
  onStatusChange: (status: SyncStatus) => void;
}

/** Decides when to sync, one run at a time, and turns the outcome of each run into a status. */
export class SyncEngine {
  private readonly context: Dependencies;
  private nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  private localChangeTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** True during a retry delay that the cloud asked for. No trigger overrides it. */
  private isThrottled = false;

  /** Never rejects. Resolves after a run that started after the call. */
  readonly sync = createSerialRunner(() => this.run());

  constructor(dependencies: Dependencies) {
    this.context = { ...dependencies, cloudStore: withCallTimeouts(dependencies.cloudStore) };
  }

  /** Syncs, and stops waiting for the run after `timeoutMs`. */
  async syncWithin(timeoutMs: number): Promise<void> {
    await raceWithTimeout(this.sync(), timeoutMs);
  }

  handleLocalChange() {
    this.localChangeTimer ??= setTimeout(() => void this.sync(), LOCAL_CHANGE_DELAY_MS);
  }

  handleLifecycleChange(isActive: boolean) {
    if (!isActive) clearTimeout(this.nextRunTimer);
    // The system suspends timers in the background, so a waiting upload starts at once.
    if (isActive || this.localChangeTimer !== undefined) void this.sync();
  }

  /** Ends a pause: this device's reminders are merged with the signed-in account's. */
  async resume(): Promise<void> {
    await this.context.reminderAccess.applyReminderChanges({ syncState: INITIAL_SYNC_STATE });
    await this.sync();
  }

  private async run() {
    clearTimeout(this.localChangeTimer);
    this.localChangeTimer = undefined;
    if (this.isThrottled) return;
    clearTimeout(this.nextRunTimer);

    let status: SyncStatus = 'synced';
    try {
      await purgeTombstonesIfNeverSynced(this.context);
      await verifyAccount(this.context);
      this.context.onStatusChange('syncing');
      await exchangeChanges(this.context);
    } catch (error) {
      status = await this.handleFailure(error);
    }
    const hasFailed = status === 'waiting' || status === 'quotaExceeded';
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    this.context.onStatusChange(status);
    this.scheduleNextRun();
  }

  private async handleFailure(error: unknown): Promise<SyncStatus> {
    const { reminderAccess, logger } = this.context;
    if (error instanceof SyncPausedError) return 'paused';
    const cloudError = error instanceof CloudError ? error : null;
    if (cloudError?.code === 'signedOut') return 'signedOut';
    if (cloudError?.code === 'zoneErased') {
      const syncState = { ...reminderAccess.getSyncState(), isPaused: true };
      await reminderAccess.applyReminderChanges({ syncState });
      return 'paused';
    }

    logger.warn('A sync run failed.', error);
    if (cloudError?.retryAfterMs) this.throttle(cloudError.retryAfterMs);
    return cloudError?.code === 'quotaExceeded' ? 'quotaExceeded' : 'waiting';
  }

  private throttle(retryAfterMs: number) {
    this.isThrottled = true;
    setTimeout(() => {
      this.isThrottled = false;
      if (this.context.lifecycle.isActive()) void this.sync();
    }, retryAfterMs);
  }

  private scheduleNextRun() {
    if (!this.context.lifecycle.isActive()) return;
    const delayMs =
      this.failureCount === 0
        ? POLL_INTERVAL_MS
        : Math.min(BASE_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
    this.nextRunTimer = setTimeout(() => void this.sync(), delayMs);
  }
}
