import { UNTIMED_ALERT_TIME } from './alerts';
import { clampDate } from './calendar';
import type { ClockTime, IsoDate, WallClock } from './calendar';
import { padToTwoDigits } from './clockDigits';
import type { Frequency, RecurrenceRule, Reminder, Schedule } from './reminder';
import { createReminder, updateReminder } from './reminderEdits';

/** The values in the Editor. */
export interface Draft extends Schedule {
  readonly text: string;
  readonly frequency: Frequency | null;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  dueDate: null,
  dueTime: null,
  leadMinutes: 0,
  frequency: null,
};

/** Applies `patch`. A time and a frequency need a date, and a lead needs a time. */
export function patchDraft(draft: Draft, patch: Partial<Draft>): Draft {
  const next = { ...draft, ...patch };
  if (next.dueDate === null) return { ...EMPTY_DRAFT, text: next.text };
  // A native picker or a typed date can give a year that a stored reminder cannot have.
  const dueDate = clampDate(next.dueDate);
  return { ...next, dueDate, leadMinutes: next.dueTime === null ? 0 : next.leadMinutes };
}

export function toDraft({ text, dueDate, dueTime, leadMinutes, recurrenceRule }: Reminder): Draft {
  const frequency = recurrenceRule?.frequency ?? null;
  return patchDraft(EMPTY_DRAFT, { text, dueDate, dueTime, leadMinutes, frequency });
}

/** The time that the Time switch starts from: the next full hour today, or else the morning. */
export function getDefaultTime(dueDate: IsoDate | null, now: WallClock): ClockTime {
  if (dueDate !== now.date) return UNTIMED_ALERT_TIME;
  if (now.time >= '23:00') return '23:59';
  const nextHour = Number(now.time.slice(0, 2)) + 1;
  return `${padToTwoDigits(nextHour)}:00`;
}

function hasTextChanged(initialDraft: Draft, draft: Draft): boolean {
  return draft.text.trim() !== initialDraft.text.trim();
}

function hasScheduleChanged(initialDraft: Draft, draft: Draft): boolean {
  return (
    draft.dueDate !== initialDraft.dueDate ||
    draft.dueTime !== initialDraft.dueTime ||
    draft.leadMinutes !== initialDraft.leadMinutes ||
    draft.frequency !== initialDraft.frequency
  );
}

export function hasDraftChanged(initialDraft: Draft, draft: Draft): boolean {
  return hasTextChanged(initialDraft, draft) || hasScheduleChanged(initialDraft, draft);
}

function createRule({
  frequency,
  dueDate,
  dueTime,
  leadMinutes,
}: Draft): RecurrenceRule | undefined {
  if (frequency === null || dueDate === null) return undefined;
  return { frequency, startDate: dueDate, dueTime, leadMinutes };
}

/** Only the values that differ from `reminder` reach its rule: it may have been postponed. */
function updateRule(reminder: Reminder, draft: Draft): RecurrenceRule | undefined {
  const rule = reminder.recurrenceRule;
  const draftRule = createRule(draft);
  if (!draftRule || draftRule.frequency !== rule?.frequency) return draftRule;
  const isDateChanged = draft.dueDate !== reminder.dueDate;
  const isTimeChanged =
    draft.dueTime !== reminder.dueTime || draft.leadMinutes !== reminder.leadMinutes;
  const { startDate } = isDateChanged ? draftRule : rule;
  const { dueTime, leadMinutes } = isTimeChanged ? draftRule : rule;
  return { ...rule, startDate, dueTime, leadMinutes };
}

function getSchedule({ dueDate, dueTime, leadMinutes }: Draft): Schedule {
  return { dueDate, dueTime, leadMinutes };
}

export function createReminderFromDraft(id: string, draft: Draft, nowMs: number): Reminder {
  const text = draft.text.trim();
  const recurrenceRule = createRule(draft);
  return createReminder(id, { text, ...getSchedule(draft), recurrenceRule }, nowMs);
}

/**
 * Writes the differences between `initialDraft` and `draft` onto `reminder`, which sync may have
 * changed or deleted in the meantime. Date, time, lead and recurrence count as one group.
 */
export function applyDraft(
  reminder: Reminder,
  initialDraft: Draft,
  draft: Draft,
  nowMs: number,
): Reminder {
  const recurrenceRule = updateRule(reminder, draft);
  const patch = {
    deleted: false,
    deletedAt: null,
    ...(hasTextChanged(initialDraft, draft) && { text: draft.text.trim() }),
    ...(hasScheduleChanged(initialDraft, draft) && { ...getSchedule(draft), recurrenceRule }),
  };
  return updateReminder(reminder, patch, nowMs);
}
