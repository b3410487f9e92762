import { toTimestamp } from '../../domain/calendar';
import type { Reminder } from '../../domain/reminder';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';

export function serializeExport(reminders: readonly Reminder[], nowMs: number): string {
  const file = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toTimestamp(nowMs),
    reminders,
  };
  return JSON.stringify(file, null, 2);
}
