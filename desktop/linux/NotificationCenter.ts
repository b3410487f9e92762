import GLib from 'gi://GLib';
import Notify from 'gi://Notify?version=0.7';
import type {
  NotificationAction,
  NotificationActionType,
  NotificationLabels,
  NotificationPermission,
  ReminderNotification,
} from '../../src/platform/NotificationScheduler';
import { APPLICATION_NAME } from './application';
import { NotificationQueue } from './NotificationQueue';

const BUTTON_TYPES = ['done', 'snooze', 'tomorrow'] as const;
/** The action key that notification servers send for a click on the body. */
const BODY_ACTION_KEY = 'default';
const ICON_NAME = 'alarm-symbolic';

/** Schedules notifications, and shows them through the desktop's notification server. */
export class NotificationCenter {
  private readonly queue = new NotificationQueue((notification) => this.show(notification));
  /** Also keeps the objects alive, without which their buttons would do nothing. */
  private readonly deliveredById = new Map<string, Notify.Notification>();
  private buttons: { type: NotificationActionType; label: string }[] = [];

  constructor(private readonly onAction: (action: NotificationAction) => void) {
    Notify.init(APPLICATION_NAME);
  }

  /** Linux has no permission prompt. Notifications are off when no server answers. */
  getPermission(): NotificationPermission {
    const [hasServer] = Notify.get_server_info();
    return hasServer ? 'granted' : 'denied';
  }

  setLabels(labels: NotificationLabels) {
    this.buttons = BUTTON_TYPES.map((type) => ({ type, label: labels[type] }));
  }

  schedule(notification: ReminderNotification) {
    this.queue.add(notification);
  }

  cancel(ids: readonly string[]) {
    for (const id of ids) {
      this.queue.remove(id);
      this.close(id);
    }
  }

  getPending(): ReminderNotification[] {
    return this.queue.getPending();
  }

  deliverDue() {
    this.queue.deliverDue();
  }

  /** For quitting, after which no process would handle the buttons. */
  closeDelivered() {
    for (const id of this.deliveredById.keys()) this.close(id);
  }

  private show({ id, reminderId, title, body }: ReminderNotification): boolean {
    // The summary is always plain text, so it holds the reminder's text. The body may be markup.
    const isBodyMarkup = Notify.get_server_caps().includes('body-markup');
    const notification = new Notify.Notification({
      summary: title,
      body: isBodyMarkup ? GLib.markup_escape_text(body, -1) : body,
      icon_name: ICON_NAME,
    });
    const addAction = (key: string, label: string, type: NotificationActionType) =>
      notification.add_action(key, label, () =>
        this.onAction({ type, notificationId: id, reminderId }),
      );
    addAction(BODY_ACTION_KEY, APPLICATION_NAME, 'open');
    for (const { type, label } of this.buttons) addAction(type, label, type);
    notification.set_timeout(Notify.EXPIRES_NEVER);
    notification.connect('closed', () => this.deliveredById.delete(id));

    try {
      notification.show();
    } catch (error) {
      console.warn(`Showing notification ${id} failed: ${String(error)}`);
      return false;
    }
    this.deliveredById.set(id, notification);
    return true;
  }

  private close(id: string) {
    try {
      this.deliveredById.get(id)?.close();
    } catch (error) {
      // A restarted server no longer knows the notification.
      console.warn(`Closing notification ${id} failed: ${String(error)}`);
    }
    this.deliveredById.delete(id);
  }
}
