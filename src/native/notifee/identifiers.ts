// The system stores these with scheduled notifications, so they must not change between versions.

export const ANDROID_CHANNEL_ID = 'reminders';
export const IOS_CATEGORY_ID = 'reminder';
/** Notifee's id for a tap on the body, which launches the app. */
export const BODY_PRESS_ID = 'default';
/** In display order. Each is also a `NotificationActionType` and a key of `NotificationLabels`. */
export const BUTTON_IDS = ['done', 'snooze', 'tomorrow'] as const;
