import { buildReminder, buildTombstone } from '../../test/buildReminder';
import { DAY_MS } from './calendar';
import { compareVersions, getNextUpdatedAt, isExpiredTombstone } from './conflicts';

const EARLY = '2027-01-08T08:00:00.000Z';
const MIDDLE = '2027-01-08T09:00:00.000Z';
const LATE = '2027-01-08T10:00:00.000Z';
const REMINDER = buildReminder({ updatedAt: MIDDLE });

describe('compareVersions', () => {
  it.each([
    ['a newer edit over an older one', { ...REMINDER, text: 'A', updatedAt: LATE }, REMINDER],
    ['a newer tombstone over an edit', buildTombstone(REMINDER, LATE), REMINDER],
    [
      'a tombstone with only a newer deletedAt over an edit',
      { ...buildTombstone(REMINDER, LATE), updatedAt: EARLY },
      REMINDER,
    ],
    ['a newer edit over a tombstone', REMINDER, buildTombstone(REMINDER, EARLY)],
    [
      'a tombstone over an edit of the same time',
      buildTombstone(REMINDER, MIDDLE),
      { ...REMINDER, createdAt: EARLY },
    ],
    ['the greater JSON of the same time', { ...REMINDER, text: 'b' }, { ...REMINDER, text: 'a' }],
    ['the greater unknown field', { ...REMINDER, priority: 2 }, { ...REMINDER, priority: 1 }],
  ])('prefers %s', (_title, winner, loser) => {
    expect(compareVersions(winner, loser)).toBeGreaterThan(0);
    expect(compareVersions(loser, winner)).toBeLessThan(0);
  });

  it.each([
    ['key order', { ...REMINDER, priority: 1 }, { priority: 1, ...REMINDER }],
    [
      'nested key order',
      { ...REMINDER, tag: { a: 1, b: 2 } },
      { ...REMINDER, tag: { b: 2, a: 1 } },
    ],
    ['an undefined field', { ...REMINDER, snoozedUntil: undefined }, REMINDER],
  ])('ignores %s', (_title, first, second) => {
    expect(compareVersions(first, second)).toBe(0);
  });
});

describe('getNextUpdatedAt', () => {
  it.each([
    [LATE, LATE],
    [MIDDLE, '2027-01-08T09:00:00.001Z'],
    [EARLY, '2027-01-08T09:00:00.001Z'],
  ])('at %s, follows a version of 09:00 with %s', (now, expected) => {
    expect(getNextUpdatedAt(REMINDER, Date.parse(now))).toBe(expected);
  });

  it('follows a deletedAt that is later than updatedAt', () => {
    const updatedAt = getNextUpdatedAt(
      { ...buildTombstone(REMINDER, LATE), updatedAt: EARLY },
      Date.parse(MIDDLE),
    );

    expect(updatedAt).toBe('2027-01-08T10:00:00.001Z');
  });
});

describe('isExpiredTombstone', () => {
  it.each([
    [false, 'a tombstone of exactly 30 days', buildTombstone(REMINDER, MIDDLE), 30 * DAY_MS],
    [true, 'an older tombstone', buildTombstone(REMINDER, MIDDLE), 30 * DAY_MS + 1],
    [false, 'an old reminder that is not deleted', REMINDER, 365 * DAY_MS],
  ])('is %s for %s', (expected, _title, reminder, ageMs) => {
    expect(isExpiredTombstone(reminder, Date.parse(MIDDLE) + ageMs)).toBe(expected);
  });
});
