/** Starts the menu bar app at login. The system holds this setting. */
export interface LoginItem {
  isEnabled(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<void>;
}
