import notifee, { EventType } from '@notifee/react-native';
import type { Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Logger } from '../../platform/Logger';
import type {
  NotificationAction,
  NotificationActionType,
} from '../../platform/NotificationScheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { BODY_PRESS_ID, BUTTON_IDS } from './identifiers';
import { readNotificationData } from './readNotificationData';

function getActionType({ type, detail }: Event): NotificationActionType | undefined {
  if (type === EventType.PRESS) return 'open';
  if (type !== EventType.ACTION_PRESS) return undefined;
  return BUTTON_IDS.find((buttonId) => buttonId === detail.pressAction?.id);
}

/**
 * Android drops the event of a tap if the Activity resumes before JavaScript runs. iOS queues its
 * events, and a button always arrives as one, so only Android's body tap is read here.
 */
async function getLaunchEvent(): Promise<Event | null> {
  if (Platform.OS !== 'android') return null;
  const detail: Event['detail'] | null = await notifee.getInitialNotification();
  // A launch from Recents repeats the notification, without `pressAction`.
  return detail?.pressAction?.id === BODY_PRESS_ID ? { type: EventType.PRESS, detail } : null;
}

/** Notifee holds one background listener, so a second subscription replaces that of the first. */
export function subscribeToActions(
  handler: (action: NotificationAction) => Promise<void>,
  logger: Logger,
): Unsubscribe {
  let lastOpenedKey: string | null = null;

  const deliverAction = async (event: Event) => {
    const type = getActionType(event);
    const notification = readNotificationData(event.detail.notification);
    if (!type || !notification) return;
    const { id, reminderId, alertTimeMs } = notification;

    if (type === 'open') {
      // The tap that launches the app can arrive both as the launch event and through a listener.
      const key = `${id} ${alertTimeMs}`;
      if (key === lastOpenedKey) return;
      lastOpenedKey = key;
    }
    await handler({ type, notificationId: id, reminderId });
  };
  const logFailure = (error: unknown) => logger.warn('A notification action failed.', error);
  const handleEvent = (event: Event) => deliverAction(event).catch(logFailure);

  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundListener = notifee.onForegroundEvent((event) => void handleEvent(event));
  getLaunchEvent()
    .then((event) => event && deliverAction(event))
    .catch(logFailure);

  return () => {
    removeForegroundListener();
    notifee.onBackgroundEvent(() => Promise.resolve());
  };
}
