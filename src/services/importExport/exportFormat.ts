export const EXPORT_FORMAT = 'reminders-export';
export const EXPORT_VERSION = 1;

/** What a UTF-8 decoder puts in place of invalid bytes. An export holds it only as an escape. */
export const REPLACEMENT_CHARACTER = '\ufffd';
