import type { ColorScheme } from '../../src/domain/settings';
import type {
  NotificationAction,
  NotificationLabels,
  NotificationPermission,
  ReminderNotification,
} from '../../src/platform/NotificationScheduler';
import type {
  CloudKitEvent,
  CloudKitOperationName,
} from '../../src/services/sync/cloudKit/CloudKitClient';

/** The page posts the JSON of a `BridgeRequest` to it, and receives the JSON of the result. */
export const MESSAGE_HANDLER_NAME = 'jotbell';

/** The page's global function that a host calls with the JSON of a `HostEvent`. */
export const EVENT_FUNCTION_NAME = 'handleHostEvent';

/** Each host serves the bundled page under this scheme, and navigates to no other URL. */
export const PAGE_SCHEME = 'jotbell-app';
export const PAGE_URL = `${PAGE_SCHEME}://popover/index.html`;

export interface StatusItemState {
  dueCount: number;
  openLabel: string;
  quitLabel: string;
}

/** What the page can ask of a host. A request that fails rejects with the host's message. */
interface HostMethods {
  getCapabilities(): { hasCloudKit: boolean };
  /** Until this request, the host queues its events. */
  reportPageReady(): void;
  logWarning(parameters: { message: string }): void;
  hidePopover(): void;
  setStatusItem(parameters: StatusItemState): void;
  setColorScheme(parameters: { colorScheme: ColorScheme }): void;

  /** Returns `null` only when the file does not exist. */
  readDataFile(): string | null;
  /** Replaces the file atomically, with mode 0600. */
  writeDataFile(parameters: { contents: string }): void;

  /** Shows a save dialog. Also succeeds when the user cancels. */
  saveFile(parameters: { fileName: string; contents: string }): void;
  /** Shows an open dialog. Returns `null` when the user cancels. The path stays in the host. */
  pickFile(): { sizeBytes: number } | null;
  /** Decodes the file from the last `pickFile` as UTF-8. Fails for invalid bytes. */
  readPickedFile(): string;
  /** Fails unless the scheme of `url` is http or https. */
  openUrl(parameters: { url: string }): void;

  isLoginItemEnabled(): boolean;
  setLoginItemEnabled(parameters: { isEnabled: boolean }): void;

  setNotificationLabels(parameters: NotificationLabels): void;
  scheduleNotification(parameters: ReminderNotification): void;
  cancelNotifications(parameters: { ids: readonly string[] }): void;
  getPendingNotifications(): ReminderNotification[];
  getNotificationPermission(): NotificationPermission;
  requestNotificationPermission(): NotificationPermission;
  openNotificationSettings(): void;

  /** Returns the JSON of a `CloudKitResult`. Requires `hasCloudKit`. */
  performCloudKitOperation(parameters: { name: CloudKitOperationName; inputJson: string }): string;
}

/** The methods as values, so that a test can compare them with the handlers of the Swift host. */
export const BRIDGE_METHODS = [
  'getCapabilities',
  'reportPageReady',
  'logWarning',
  'hidePopover',
  'setStatusItem',
  'setColorScheme',
  'readDataFile',
  'writeDataFile',
  'saveFile',
  'pickFile',
  'readPickedFile',
  'openUrl',
  'isLoginItemEnabled',
  'setLoginItemEnabled',
  'setNotificationLabels',
  'scheduleNotification',
  'cancelNotifications',
  'getPendingNotifications',
  'getNotificationPermission',
  'requestNotificationPermission',
  'openNotificationSettings',
  'performCloudKitOperation',
] as const;

/** Derived from the list, so that a method missing from it cannot be called. */
export type BridgeMethod = (typeof BRIDGE_METHODS)[number];
export type BridgeArguments<Method extends BridgeMethod> = Parameters<HostMethods[Method]>;
export type BridgeResult<Method extends BridgeMethod> = ReturnType<HostMethods[Method]>;

export interface BridgeRequest {
  method: BridgeMethod;
  parameters?: unknown;
}

export type HostEvent =
  /** The user opened the popover with the icon, its menu or by starting the app. */
  | { type: 'opened' }
  /** The user opened the popover with the global shortcut. */
  | { type: 'shortcutPressed' }
  /** Sent every 30 s and on wake, because WebKit throttles the timers of a hidden page. */
  | { type: 'tick' }
  | { type: 'notificationAction'; action: NotificationAction }
  | { type: 'incomingUrl'; url: string }
  | { type: 'cloudKitEvent'; name: CloudKitEvent };
