import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** Opens an http(s) `url` in the system's browser. */
  openUrl(url: string): Promise<void>;
  /** Reports each `jotbell://` URL once, including the one that launched the app. */
  onIncomingUrl(handler: (url: string) => void): Unsubscribe;
}
