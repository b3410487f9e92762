import type { Language } from '../domain/language';

interface TimePrefixRule {
  defaultPrefix: string;
  prefixesByHour: Partial<Record<number, string>>;
}

/** The languages in which the word before a clock time depends on the displayed hour. */
const RULES_BY_LANGUAGE: Partial<Record<Language, TimePrefixRule>> = {
  es: { defaultPrefix: 'las ', prefixesByHour: { 1: 'la ' } },
  it: { defaultPrefix: 'alle ', prefixesByHour: { 1: 'all’' } },
  pt: { defaultPrefix: 'às ', prefixesByHour: { 0: 'à ', 1: 'à ' } },
  uk: { defaultPrefix: 'о ', prefixesByHour: { 11: 'об ' } },
};

/**
 * Implements the i18next format `{{time, timePrefix}}`: "la 1:00" but "las 2:00" in Spanish.
 * `formattedTime` starts with its hour.
 */
export function addTimePrefix(formattedTime: string, language: Language): string {
  const rule = RULES_BY_LANGUAGE[language];
  if (!rule) return formattedTime;
  const hour = parseInt(formattedTime, 10);
  return (rule.prefixesByHour[hour] ?? rule.defaultPrefix) + formattedTime;
}
