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
import { createNotification } from './createNotification';
import { diffNotifications } from './diffNotifications';

/** iOS keeps 64 pending notifications, and Notifee documents 50 for Android. */
const MAX_SCHEDULED_COUNT = 50;

interface Dependencies extends Pick<PlatformServices, 'scheduler' | 'timeProvider' | 'logger'> {
  reminderAccess: ReminderAccess;
  getLanguage: () => Language;
  getDateFormatter: () => DateFormatter;
  onPermissionChange: (permission: NotificationPermission) => void;
}

/** Compares the notifications that the reminders call for with the system's, and applies the difference. */
export class NotificationReconciler {
  private permission: NotificationPermission | null = null;
  private isPermissionStale = true;
  private labelLanguage: Language | null = null;
  private mustRescheduleAll: boolean;

  /** Never rejects. Resolves after a run that started after the call. */
  readonly reconcile = createSerialRunner(() =>
    this.runLogged('Reconciling notifications', () => this.applyDifference()),
  );

  constructor(private readonly dependencies: Dependencies) {
    this.mustRescheduleAll = dependencies.scheduler.requiresRescheduleOnLaunch;
  }

  /** Also reads the permission again, which the user can change in the system's settings. */
  reconcileWithPermission(): Promise<void> {
    this.isPermissionStale = true;
    return this.reconcile();
  }

  private async applyDifference() {
    const { scheduler, timeProvider, reminderAccess } = this.dependencies;
    await this.refreshPermission();
    await this.refreshLabels();
    const pending = await scheduler.getPending();

    const nowMs = timeProvider.getNowMs();
    const expected = this.getExpectedNotifications(nowMs);
    const records = reminderAccess.getReminders();
    const { staleIds, missing, notificationIds } = diffNotifications({
      expected,
      pending,
      records,
      nowMs,
    });

    if (staleIds.length > 0) await scheduler.cancel(staleIds);
    // Stored before scheduling, so that a kill leaves no delivered notification unrecorded.
    if (notificationIds.size > 0) await reminderAccess.applyReminderChanges({ notificationIds });
    for (const notification of this.mustRescheduleAll ? expected : missing) {
      await this.runLogged(`Scheduling ${notification.id}`, () => scheduler.schedule(notification));
    }
    this.mustRescheduleAll = false;
  }

  private getExpectedNotifications(nowMs: number): ReminderNotification[] {
    if (this.permission !== 'granted' && this.permission !== 'inexact') return [];
    const { timeProvider, reminderAccess, getLanguage, getDateFormatter } = this.dependencies;
    const clock = createClock(nowMs, timeProvider.getTimeZone());
    const alerts = getEarliestAlerts(
      reminderAccess.getOpenReminders(),
      clock,
      nowMs,
      MAX_SCHEDULED_COUNT,
    );
    const { t } = getI18n(getLanguage());
    const formatter = getDateFormatter();
    return alerts.map((alert) => createNotification(alert, t, formatter));
  }

  private async refreshPermission() {
    if (!this.isPermissionStale && this.permission !== null) return;
    this.isPermissionStale = false;
    const permission = await this.dependencies.scheduler.getPermission();
    if (permission === this.permission) return;
    // An alarm is exact or inexact from the moment it is set.
    if (this.permission !== null) this.mustRescheduleAll = true;
    this.permission = permission;
    this.dependencies.onPermissionChange(permission);
  }

  private async refreshLabels() {
    const language = this.dependencies.getLanguage();
    if (language === this.labelLanguage) return;
    const { t } = getI18n(language);
    await this.dependencies.scheduler.setLabels({
      channelName: t('notification.channelName'),
      done: t('notification.done'),
      snooze: t('notification.snooze'),
      tomorrow: t('notification.tomorrow'),
    });
    this.labelLanguage = language;
  }

  /** A failure is only logged: the next reconciliation repeats the work. */
  private async runLogged(description: string, task: () => Promise<void>) {
    try {
      await task();
    } catch (error) {
      this.dependencies.logger.warn(`${description} failed.`, error);
    }
  }
}
