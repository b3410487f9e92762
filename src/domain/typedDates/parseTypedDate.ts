import { casual } from 'chrono-node/en';
import type { ClockTime, IsoDate } from '../calendar';
import type { Clock } from '../clock';
import type { Language } from '../language';
import { isValidText } from '../reminder';
import { toWallClock } from '../timeZone';

export interface TypedDate {
  /** The input without its date phrase. */
  text: string;
  dueDate: IsoDate;
  dueTime: ClockTime | null;
}

/** Returns the due date that `input` states, or `null`. Only English is parsed so far. */
export function parseTypedDate(input: string, language: Language, now: Clock): TypedDate | null {
  if (language !== 'en' || !isValidText(input)) return null;

  const reference = { instant: new Date(`${now.date}T${now.time}Z`), timezone: 0 };
  const [result] = casual.parse(input, reference, { forwardDate: true });
  if (!result) return null;

  const text = input.replace(result.text, '').replace(/\s+/g, ' ').trim();
  if (text === '') return null;
  const { date, time } = toWallClock(result.date().getTime(), 'UTC');
  return { text, dueDate: date, dueTime: result.start.isCertain('hour') ? time : null };
}
