export const EXPORT_FORMAT = 'reminders-export';
/** A new optional field does not raise it: an import ignores unknown keys. */
export const EXPORT_VERSION = 1;
