import type { AppLifecycle } from '../../platform/AppLifecycle';
import { createSerialRunner } from '../createSerialRunner';
import { raceWithTimeout } from '../raceWithTimeout';
import { CloudError } from './CloudError';
import { exchangeChanges } from './exchangeChanges';
import { purgeTombstonesIfNeverSynced } from './purgeTombstones';
import type { SyncContext } from './SyncContext';
import { SyncPausedError } from './SyncPausedError';
import type { SyncStatus } from './SyncStatus';
import { bindSignedInAccount, verifyAccount } from './verifyAccount';
import { withAccountChecks } from './withAccountChecks';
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

function getNextRunDelayMs(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Decides when to sync, one run at a time, and turns the outcome of each run into a status. */
export class SyncEngine {
  private readonly context: Dependencies;
  private nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  private localChangeTimer: ReturnType<typeof setTimeout> | undefined;
  private status: SyncStatus = 'syncing';
  private failureCount = 0;
  private isResumeRequested = false;
  /** The last retry delay that the cloud asked for. Not a timer: those stop in the background. */
  private throttle = { startMs: 0, endMs: 0 };

  /** Never rejects. Resolves after a run that started after the call. */
  readonly sync = createSerialRunner(() => this.run());

  constructor(dependencies: Dependencies) {
    const context = { ...dependencies, cloudStore: withCallTimeouts(dependencies.cloudStore) };
    this.context = { ...context, cloudStore: withAccountChecks(context) };
  }

  /** Syncs, and stops waiting for the run after `timeoutMs`. */
  async syncWithin(timeoutMs: number): Promise<void> {
    await raceWithTimeout(this.sync(), timeoutMs);
  }

  handleLocalChange() {
    // The system suspends timers in the background, so there the upload starts at once.
    if (!this.context.lifecycle.isActive()) void this.sync();
    else this.localChangeTimer ??= setTimeout(() => void this.sync(), LOCAL_CHANGE_DELAY_MS);
  }

  handleLifecycleChange(isActive: boolean) {
    if (!isActive) clearTimeout(this.nextRunTimer);
    const hasDelayedUpload = this.localChangeTimer !== undefined;
    if (isActive || hasDelayedUpload) void this.sync();
  }

  /** Ends a pause: this device's reminders are merged with the signed-in account's. */
  resume(): Promise<void> {
    // Only a run changes the sync state, so that no run in progress can overwrite the change.
    if (this.status === 'paused') this.isResumeRequested = true;
    return this.sync();
  }

  private async run() {
    clearTimeout(this.nextRunTimer);
    clearTimeout(this.localChangeTimer);
    this.localChangeTimer = undefined;
    const throttleMs = this.getRemainingThrottleMs();
    if (throttleMs > 0) {
      this.scheduleNextRun(throttleMs);
      return;
    }

    try {
      await this.syncAccount();
      this.setStatus('synced');
    } catch (error) {
      this.setStatus(await this.handleFailure(error));
    }
    const hasFailed = this.status === 'waiting' || this.status === 'quotaExceeded';
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    this.scheduleNextRun(
      Math.max(getNextRunDelayMs(this.failureCount), this.getRemainingThrottleMs()),
    );
  }

  private async syncAccount() {
    await purgeTombstonesIfNeverSynced(this.context);
    if (this.isResumeRequested) {
      this.isResumeRequested = false;
      await bindSignedInAccount(this.context);
    }
    await verifyAccount(this.context);
    this.setStatus('syncing');
    await exchangeChanges(this.context);
  }

  private async handleFailure(error: unknown): Promise<SyncStatus> {
    const { reminderAccess, timeProvider, logger } = this.context;
    if (error instanceof SyncPausedError) return 'paused';
    const cloudError = error instanceof CloudError ? error : null;
    if (cloudError?.code === 'signedOut') return 'signedOut';
    if (cloudError?.code === 'zoneErased') {
      const syncState = { ...reminderAccess.getSyncState(), isPaused: true };
      await reminderAccess.applyReminderChanges({ syncState });
      return 'paused';
    }

    logger.warn('A sync run failed.', error);
    if (cloudError?.retryAfterMs) {
      const startMs = timeProvider.getNowMs();
      this.throttle = { startMs, endMs: startMs + cloudError.retryAfterMs };
    }
    return cloudError?.code === 'quotaExceeded' ? 'quotaExceeded' : 'waiting';
  }

  private getRemainingThrottleMs(): number {
    const { startMs, endMs } = this.throttle;
    const nowMs = this.context.timeProvider.getNowMs();
    // A clock that is set back must not extend the delay.
    return nowMs >= startMs && nowMs < endMs ? endMs - nowMs : 0;
  }

  private setStatus(status: SyncStatus) {
    this.status = status;
    this.context.onStatusChange(status);
  }

  private scheduleNextRun(delayMs: number) {
    if (!this.context.lifecycle.isActive()) return;
    this.nextRunTimer = setTimeout(() => void this.sync(), delayMs);
  }
}
