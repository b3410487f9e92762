/** Raise it, with a migration, when a stored value changes in a way that old data does not fit. */
export const STORAGE_FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const SETTINGS_KEY = 'settings';
export const SYNC_STATE_KEY = 'syncState';
export const REMINDER_KEY_PREFIX = 'reminder:';
