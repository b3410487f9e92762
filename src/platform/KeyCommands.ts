import type { Unsubscribe } from './Unsubscribe';

export type KeyCommand =
  /** Escape, or Android's Back. When no handler takes it, the platform's default applies. */
  | 'dismiss'
  | 'selectNext'
  | 'selectPrevious'
  | 'toggleSelected'
  | 'editSelected'
  | 'deleteSelected'
  | 'focusQuickAdd'
  | 'focusFilter'
  | 'undo'
  | 'openSettings';

export interface KeyCommands {
  /** Handlers run from the newest to the oldest, until one returns true. */
  onCommand(handler: (command: KeyCommand) => boolean): Unsubscribe;
}
