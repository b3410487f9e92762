import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  /** Reports each change from offline to online. */
  onReconnect(handler: () => void): Unsubscribe;
}
