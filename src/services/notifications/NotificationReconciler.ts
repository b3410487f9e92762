import { getEarliestAlerts } from '../../domain/alerts';
import { createClock } from '../../domain/clock';
import type { Language } from '../../domain/language';
import type { DateFormatter } from '../../i18n/DateFormatter';
import { getI18n } from '../../i18n/getI18n';
import type {
  NotificationPermission,
  ReminderNotification,
} from '../../platform/NotificationScheduler';
import type { PlatformServices } from '../../platform/PlatformServices';
import { createSerialRunner } from '../createSerialRunner';
import type { ReminderAccess } from '../ReminderAccess';
import { diffNotifications } from './diffNotifications';
import { NotificationFactory } from './NotificationFactory';
import { NotificationRegistry } from './NotificationRegistry';
import type { NotificationReference } from './NotificationRegistry';

/** iOS keeps 64 pending notifications, and Notifee documents 50 for Android. */
const MAX_SCHEDULED_COUNT = 50;

interface Dependencies extends Pick<PlatformServices, 'scheduler' | 'timeProvider' | 'logger'> {
  reminderAccess: ReminderAccess;
  getLanguage: () => Language;
  getDateFormatter: () => DateFormatter;
  onPermissionChange: (permission: NotificationPermission) => void;
}

/** Applies the difference between the notifications that the reminders call for and the system's. */
export class NotificationReconciler {
  private permission: NotificationPermission | null = null;
  private isPermissionStale = true;
  private labelLanguage: Language | null = null;
  private mustRescheduleAll: boolean;
  private timeZone: string;
  private registry: NotificationRegistry | undefined;
  private factory: NotificationFactory | undefined;

  /** Storage must be loaded. Never rejects. Resolves after a run that started after the call. */
  readonly reconcile = createSerialRunner(async () => {
    await this.runLogged('Reconciling notifications', () => this.applyDifference());
  });

  constructor(private readonly dependencies: Dependencies) {
    this.mustRescheduleAll = dependencies.scheduler.requiresRescheduleOnLaunch;
    this.timeZone = dependencies.timeProvider.getTimeZone();
  }

  /** Also reads the permission again, which the user can change in the system's settings. */
  reconcileWithPermission(): Promise<void> {
    this.isPermissionStale = true;
    return this.reconcile();
  }

  private async applyDifference() {
    const { scheduler, timeProvider, reminderAccess } = this.dependencies;
    this.registry ??= new NotificationRegistry(reminderAccess);
    if (this.isPermissionStale) await this.refreshPermission();
    // An unknown permission is not a denial, so it cancels nothing.
    if (this.permission === null) return;
    await this.refreshLabels();
    const pending = await scheduler.getPending();

    // Read after `pending`, so that a notification delivered in between is not scheduled again.
    const nowMs = timeProvider.getNowMs();
    this.refreshTimeZone();
    const expected = this.getExpectedNotifications(nowMs);
    const { stale, missing } = diffNotifications({
      expected,
      pending,
      registeredIds: this.registry.getIds(),
      findReminder: reminderAccess.findReminder,
      nowMs,
    });

    const cancelled = await this.cancelNotifications(stale);
    // Stored before scheduling, so that a kill leaves no delivered notification unrecorded.
    await this.registry.updateIds(cancelled, expected);
    const isComplete = await this.scheduleEach(this.mustRescheduleAll ? expected : missing);
    if (isComplete) this.mustRescheduleAll = false;
  }

  private getExpectedNotifications(nowMs: number): ReminderNotification[] {
    if (this.permission !== 'granted' && this.permission !== 'inexact') return [];
    const clock = createClock(nowMs, this.timeZone);
    const open = this.dependencies.reminderAccess.getOpenReminders();
    const alerts = getEarliestAlerts(open, clock, nowMs, MAX_SCHEDULED_COUNT);
    const factory = this.getFactory();
    return alerts.map((alert) => factory.createNotification(alert));
  }

  private getFactory(): NotificationFactory {
    // A change of language or clock format gives a new formatter.
    const formatter = this.dependencies.getDateFormatter();
    if (this.factory?.formatter !== formatter) {
      this.factory = new NotificationFactory(getI18n(this.dependencies.getLanguage()).t, formatter);
    }
    return this.factory;
  }

  /** Resolves to the cancelled notifications: all of `stale`, or none after a failure. */
  private async cancelNotifications(stale: NotificationReference[]) {
    if (stale.length === 0) return [];
    const isCancelled = await this.runLogged('Cancelling notifications', () =>
      this.dependencies.scheduler.cancel(stale.map(({ id }) => id)),
    );
    return isCancelled ? stale : [];
  }

  /** Continues after a failure. Resolves to true when there was none. */
  private async scheduleEach(notifications: readonly ReminderNotification[]): Promise<boolean> {
    let isComplete = true;
    for (const notification of notifications) {
      const isScheduled = await this.runLogged(`Scheduling ${notification.id}`, () =>
        this.dependencies.scheduler.schedule(notification),
      );
      if (!isScheduled) isComplete = false;
    }
    return isComplete;
  }

  private async refreshPermission() {
    const { scheduler, onPermissionChange } = this.dependencies;
    this.isPermissionStale = false;
    const isRead = await this.runLogged('Reading the notification permission', async () => {
      const permission = await scheduler.getPermission();
      if (permission === this.permission) return;
      // An alarm is exact or inexact from the moment it is set.
      if (this.permission !== null) this.mustRescheduleAll = true;
      this.permission = permission;
      onPermissionChange(permission);
    });
    if (!isRead) this.isPermissionStale = true;
  }

  private refreshTimeZone() {
    const timeZone = this.dependencies.timeProvider.getTimeZone();
    // iOS keeps the wall-clock time of a trigger, which moves a snooze off its instant.
    if (timeZone !== this.timeZone) this.mustRescheduleAll = true;
    this.timeZone = timeZone;
  }

  private async refreshLabels() {
    const language = this.dependencies.getLanguage();
    if (language === this.labelLanguage) return;
    const { t } = getI18n(language);
    const isSet = await this.runLogged('Setting the notification labels', () =>
      this.dependencies.scheduler.setLabels({
        channelName: t('notification.channelName'),
        done: t('notification.done'),
        snooze: t('notification.snooze'),
        tomorrow: t('notification.tomorrow'),
      }),
    );
    if (isSet) this.labelLanguage = language;
  }

  /** Resolves to false after a failure, which is only logged: the next run repeats the work. */
  private async runLogged(description: string, task: () => Promise<void>): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      this.dependencies.logger.warn(`${description} failed.`, error);
      return false;
    }
  }
}
