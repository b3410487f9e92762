export type DayPart = 'dawn' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

/** What a phrase states, before it is resolved against the clock. */
export interface DateFields {
  year?: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
  /** 0 is Monday. */
  weekday?: number;
  /** Today's weekday is today if `current` ("this Friday"), and in 7 days if `upcoming`. */
  occurrence?: 'current' | 'upcoming';
  /** Calendar weeks after the current one: 1 for "next week". */
  weekOffset?: number;
  /** Calendar months after the current one: 1 for "next month". */
  monthOffset?: number;
  /** Calendar years after the current one: 1 for "next year". */
  yearOffset?: number;

  // A duration from now. "Tomorrow" is a `dayCount` of 1.
  minuteCount?: number;
  hourCount?: number;
  dayCount?: number;
  weekCount?: number;
  monthCount?: number;
  yearCount?: number;

  /** As written; 24 is the midnight that ends the day. */
  hour?: number;
  minute?: number;
  /** Subtracted from `hour`: 15 for "quarter to". */
  minutesBefore?: number;
  hasLeadingZero?: boolean;
  meridiem?: 'am' | 'pm';
  dayPart?: DayPart;

  /** The phrase is past, recurring or vague, so no due date can represent it. */
  isUnsupported?: boolean;
}

const DAY_FIELD_NAMES = [
  'day',
  'weekday',
  'occurrence',
  'weekOffset',
  'monthOffset',
  'yearOffset',
  'dayCount',
  'weekCount',
  'monthCount',
  'yearCount',
] as const;

export function hasDayField(fields: DateFields): boolean {
  return DAY_FIELD_NAMES.some((name) => fields[name] !== undefined);
}

export function hasTimeField({ hour, hourCount, minuteCount }: DateFields): boolean {
  return (hour ?? hourCount ?? minuteCount) !== undefined;
}

/** Two values for one field ("Monday or Tuesday") make the result unsupported. */
export function mergeFields(first: DateFields, second: DateFields): DateFields {
  const names = Object.keys(first) as (keyof DateFields)[];
  const hasConflict = names.some((name) => name in second && first[name] !== second[name]);
  return hasConflict ? { isUnsupported: true } : { ...first, ...second };
}
