export const APPLICATION_ID = 'app.jotbell.Jotbell';
export const APPLICATION_NAME = 'Jotbell';

/** Starts the app without opening the popover. The autostart entry passes it. */
export const BACKGROUND_OPTION = '--background';
