import { buildReminder } from '../../test/buildReminder';
import {
  createTombstone,
  moveToToday,
  restoreSchedule,
  restoreTombstone,
  snoozeReminder,
  updateReminder,
} from './reminderEdits';

const NOW = '2027-01-08T10:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const WALL_CLOCK = { date: '2027-01-08', time: '10:00' };
const SNOOZED = buildReminder({
  dueDate: '2027-01-07',
  dueTime: '09:00',
  leadMinutes: 30,
  snoozedUntil: '2027-01-08T10:15:00.000Z',
  recurrenceRule: {
    frequency: 'weekly',
    startDate: '2027-01-07',
    dueTime: '09:00',
    leadMinutes: 30,
  },
});

describe('updateReminder', () => {
  it.each([
    ['2027-01-01T08:00:00.000Z', NOW],
    [NOW, '2027-01-08T10:00:00.001Z'],
    ['2027-06-01T08:00:00.000Z', '2027-06-01T08:00:00.001Z'],
  ])('follows updatedAt %s with %s', (updatedAt, expected) => {
    const reminder = buildReminder({ updatedAt });

    expect(updateReminder(reminder, { text: 'Parcel' }, NOW_MS).updatedAt).toBe(expected);
  });

  it.each([{ dueDate: '2027-01-09' }, { dueTime: '18:00' }, { leadMinutes: 15 }])(
    'clears a snooze for the change %j',
    (patch) => {
      expect(updateReminder(SNOOZED, patch, NOW_MS).snoozedUntil).toBeUndefined();
    },
  );

  it('keeps a snooze when only the text changes', () => {
    const edited = updateReminder(SNOOZED, { text: 'Parcel' }, NOW_MS);

    expect(edited.snoozedUntil).toBe(SNOOZED.snoozedUntil);
  });
});

it('gives a tombstone a deletedAt equal to its updatedAt on a device with a slow clock', () => {
  const reminder = buildReminder({ updatedAt: '2027-06-01T08:00:00.000Z' });

  expect(createTombstone(reminder, NOW_MS)).toMatchObject({
    deleted: true,
    deletedAt: '2027-06-01T08:00:00.001Z',
    updatedAt: '2027-06-01T08:00:00.001Z',
  });
});

it('restores a tombstone as a newer version of the same reminder', () => {
  const restored = restoreTombstone(createTombstone(SNOOZED, NOW_MS), NOW_MS);

  expect(restored).toEqual({ ...SNOOZED, updatedAt: '2027-01-08T10:00:00.001Z' });
});

it('snoozes from now without changing the schedule', () => {
  expect(snoozeReminder(SNOOZED, 60, NOW_MS)).toEqual({
    ...SNOOZED,
    snoozedUntil: '2027-01-08T11:00:00.000Z',
    updatedAt: NOW,
  });
});

describe('moveToToday at 10:00', () => {
  it.each([
    ['09:59', { dueTime: null, leadMinutes: 0 }],
    ['10:00', { dueTime: '10:00', leadMinutes: 30 }],
    ['18:00', { dueTime: '18:00', leadMinutes: 30 }],
  ])('turns dueTime %s into %j', (dueTime, expected) => {
    const moved = moveToToday({ ...SNOOZED, dueTime }, WALL_CLOCK, NOW_MS);

    expect(moved).toMatchObject({ dueDate: '2027-01-08', ...expected });
  });

  it('does not shift the series', () => {
    expect(moveToToday(SNOOZED, WALL_CLOCK, NOW_MS).recurrenceRule).toEqual(SNOOZED.recurrenceRule);
  });
});

describe('restoreSchedule', () => {
  const moved = moveToToday(SNOOZED, WALL_CLOCK, NOW_MS);

  it('restores everything that a move cleared', () => {
    expect(restoreSchedule(moved, SNOOZED, NOW_MS)).toEqual({
      ...SNOOZED,
      updatedAt: '2027-01-08T10:00:00.001Z',
    });
  });

  it('keeps a text that was edited after the move', () => {
    expect(restoreSchedule({ ...moved, text: 'Edited' }, SNOOZED, NOW_MS).text).toBe('Edited');
  });
});
