import type { Language } from '../domain/language';
import type { ColorScheme } from '../domain/settings';

/** Makes what the system draws (pickers, keyboard, scroll bars) follow the app's settings. */
export interface SystemAppearance {
  setColorScheme(colorScheme: ColorScheme): void;
  /** Also applies the layout direction of `language`. */
  setLanguage(language: Language): void;
}
