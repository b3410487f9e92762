import Gio from 'gi://Gio';
import { isWebUrl } from './isWebUrl';

/** No standard names the notification settings, so each desktop has its own entry. */
const NOTIFICATION_SETTINGS_IDS = [
  'cinnamon-settings-notifications.desktop',
  'gnome-notifications-panel.desktop',
  'kcm_notifications.desktop',
  'lxqt-config-notificationd.desktop',
  'mate-notification-properties.desktop',
  'xfce4-notifyd-config.desktop',
];

export function openWebUrl(url: string) {
  if (!isWebUrl(url)) throw new Error('The scheme of url must be http or https.');
  Gio.AppInfo.launch_default_for_uri(url, null);
}

export function openNotificationSettings() {
  const app = Gio.AppInfo.get_all().find((candidate) =>
    NOTIFICATION_SETTINGS_IDS.includes(candidate.get_id()),
  );
  if (!app) throw new Error(`None of ${NOTIFICATION_SETTINGS_IDS.join(', ')} is installed.`);
  app.launch([], null);
}
