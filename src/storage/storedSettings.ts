import * as v from 'valibot';
import { isJsonObject } from '../domain/reminderSchema';
import {
  ACCENTS,
  CLOCK_FORMATS,
  COLOR_SCHEMES,
  LANGUAGE_SETTINGS,
  SNOOZE_MINUTES,
} from '../domain/settings';
import type { Settings } from '../domain/settings';
import { parseJson } from '../domain/parseJson';

/** A missing or invalid setting takes its value from `defaults`. Unknown settings are kept. */
export function parseSettings(json: string | undefined, defaults: Settings): Settings {
  const schema = v.looseObject({
    theme: v.fallback(v.picklist(COLOR_SCHEMES), defaults.theme),
    accent: v.fallback(v.picklist(ACCENTS), defaults.accent),
    clock: v.fallback(v.picklist(CLOCK_FORMATS), defaults.clock),
    language: v.fallback(v.picklist(LANGUAGE_SETTINGS), defaults.language),
    snoozeMinutes: v.fallback(v.picklist(SNOOZE_MINUTES), defaults.snoozeMinutes),
    lastSyncAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), defaults.lastSyncAt),
    hasSeenPermissionExplanation: v.fallback(v.boolean(), defaults.hasSeenPermissionExplanation),
  });
  const value = parseJson(json);
  return isJsonObject(value) ? v.parse(schema, value) : defaults;
}
