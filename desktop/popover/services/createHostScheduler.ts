import type { NotificationScheduler } from '../../../src/platform/NotificationScheduler';
import type { HostBridge } from '../../bridge/HostBridge';

export function createHostScheduler(bridge: HostBridge): NotificationScheduler {
  return {
    requiresRescheduleOnLaunch: false,
    setLabels: (labels) => bridge.sendRequest('setNotificationLabels', labels),
    async schedule(notification) {
      if (notification.alertTimeMs <= Date.now()) {
        throw new Error(`alertTimeMs ${notification.alertTimeMs} is not in the future.`);
      }
      await bridge.sendRequest('scheduleNotification', notification);
    },
    cancel: (ids) => bridge.sendRequest('cancelNotifications', { ids }),
    getPending: () => bridge.sendRequest('getPendingNotifications'),
    onAction: (handler) =>
      bridge.onEvent('notificationAction', ({ action }) => void handler(action)),
    getPermission: () => bridge.sendRequest('getNotificationPermission'),
    requestPermission: () => bridge.sendRequest('requestNotificationPermission'),
    openSystemSettings: () => bridge.sendRequest('openNotificationSettings'),
  };
}
