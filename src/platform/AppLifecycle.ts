import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** True in the foreground. The menu bar app is always active. */
  isActive(): boolean;
  /** `isActive` can repeat as true: the menu bar app reports each wake and each opening. */
  onChange(handler: (isActive: boolean) => void): Unsubscribe;
}
