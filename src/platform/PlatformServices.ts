import type { AppLifecycle } from './AppLifecycle';
import type { CloudStore } from './CloudStore';
import type { Connectivity } from './Connectivity';
import type { DateTimePicker } from './DateTimePicker';
import type { FileTransfer } from './FileTransfer';
import type { Haptics } from './Haptics';
import type { KeyCommands } from './KeyCommands';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { Logger } from './Logger';
import type { LoginItem } from './LoginItem';
import type { NotificationScheduler } from './NotificationScheduler';
import type { SystemAppearance } from './SystemAppearance';
import type { SystemPreferences } from './SystemPreferences';
import type { TimeProvider } from './TimeProvider';

/** `regular` is sized for touch; `compact` for the pointer, in the menu bar popover. */
export type Density = 'regular' | 'compact';

/** Everything that differs by device. Each entry point builds one and passes it in. */
export interface PlatformServices {
  density: Density;
  storage: KeyValueStorage;
  cloudStore: CloudStore;
  scheduler: NotificationScheduler;
  fileTransfer: FileTransfer;
  timeProvider: TimeProvider;
  DateTimePicker: DateTimePicker;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  haptics: Haptics;
  systemPreferences: SystemPreferences;
  systemAppearance: SystemAppearance;
  links: Links;
  keyCommands: KeyCommands;
  /** `null` on phone and tablet. */
  loginItem: LoginItem | null;
  logger: Logger;
}
