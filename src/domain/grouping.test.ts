import fc from 'fast-check';
import { buildReminder } from '../../test/buildReminder';
import {
  countDueBy,
  countOverdue,
  groupByCompletionDate,
  groupByDueDate,
  isOverdue,
} from './grouping';
import { compareBySchedule } from './ordering';

const NOW = { date: '2027-01-08', time: '10:00' };

function summarizeSections(sections) {
  return sections.map(({ heading, reminders }) => [
    heading.date ?? heading.kind,
    ...reminders.map(({ text }) => text),
  ]);
}

describe('isOverdue at 10:00 on 8 January', () => {
  it.each([
    [{ dueDate: '2027-01-07' }, true],
    [{ dueDate: '2027-01-07', dueTime: '23:59' }, true],
    [{ dueDate: '2027-01-08', dueTime: '09:59' }, true],
    [{ dueDate: '2027-01-08', dueTime: '10:00' }, false],
    [{ dueDate: '2027-01-08' }, false],
    [{ dueDate: '2027-01-09', dueTime: '00:00' }, false],
    [{ dueDate: null }, false],
    [{ dueDate: '2027-01-07', done: true }, false],
  ])('for %j is %s', (fields, expected) => {
    expect(isOverdue(buildReminder(fields), NOW)).toBe(expected);
  });
});

describe('counting by binary search', () => {
  const schedules = fc.record({
    dueDate: fc.constantFrom('2027-01-07', '2027-01-08', '2027-01-09'),
    dueTime: fc.constantFrom(null, '09:59', '10:00', '10:01'),
  });
  const openReminders = fc
    .array(fc.oneof(schedules, fc.constant({})))
    .map((items) => items.map((schedule) => buildReminder(schedule)).sort(compareBySchedule));

  it('finds exactly the overdue reminders', () => {
    const property = fc.property(openReminders, (open) => {
      const expected = open.filter((reminder) => isOverdue(reminder, NOW));

      expect(open.slice(0, countOverdue(open, NOW))).toEqual(expected);
    });

    fc.assert(property, { seed: 1 });
  });

  it('finds exactly the reminders that are due by a date', () => {
    const property = fc.property(openReminders, (open) => {
      const expected = open.filter(({ dueDate }) => ['2027-01-07', '2027-01-08'].includes(dueDate));

      expect(open.slice(0, countDueBy(open, '2027-01-08'))).toEqual(expected);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('groupByDueDate', () => {
  function groupReminders(...fieldSets) {
    const reminders = fieldSets.map((fields) => buildReminder(fields));
    const open = reminders.filter(({ done }) => !done).sort(compareBySchedule);
    const completedToday = reminders.filter(({ done }) => done);
    const overdueCount = countOverdue(open, NOW);
    return summarizeSections(
      groupByDueDate({ open, overdueCount, completedToday, today: NOW.date }),
    );
  }

  it('returns no section without reminders', () => {
    expect(groupReminders()).toEqual([]);
  });

  it('orders the sections from Overdue through the dates to No date', () => {
    const sections = groupReminders(
      { text: 'Undated' },
      { text: 'Next year', dueDate: '2028-01-01' },
      { text: 'Tomorrow', dueDate: '2027-01-09' },
      { text: 'Tonight', dueDate: '2027-01-08', dueTime: '20:00' },
      { text: 'This morning', dueDate: '2027-01-08', dueTime: '08:00' },
      { text: 'Last year', dueDate: '2026-12-31' },
    );

    expect(sections).toEqual([
      ['overdue', 'Last year', 'This morning'],
      ['2027-01-08', 'Tonight'],
      ['2027-01-09', 'Tomorrow'],
      ['2028-01-01', 'Next year'],
      ['noDate', 'Undated'],
    ]);
  });

  it('orders a section from timed through untimed to completed rows', () => {
    const sections = groupReminders(
      { text: 'Done', dueDate: NOW.date, dueTime: '08:00', done: true },
      { text: 'Untimed', dueDate: NOW.date },
      { text: 'Timed', dueDate: NOW.date, dueTime: '20:00' },
    );

    expect(sections).toEqual([[NOW.date, 'Timed', 'Untimed', 'Done']]);
  });

  it.each([
    ['2027-01-01', '2027-01-08'],
    ['2027-01-20', '2027-01-20'],
    [null, 'noDate'],
  ])('puts a completed reminder with dueDate %s under %s', (dueDate, expectedHeading) => {
    const sections = groupReminders({ text: 'Done', dueDate, done: true });

    expect(sections).toEqual([[expectedHeading, 'Done']]);
  });

  it('keeps a section with only completed rows in date order', () => {
    const sections = groupReminders(
      { text: 'Open', dueDate: '2027-01-20' },
      { text: 'Done', dueDate: '2027-01-09', done: true },
    );

    expect(sections).toEqual([
      ['2027-01-09', 'Done'],
      ['2027-01-20', 'Open'],
    ]);
  });
});

describe('groupByCompletionDate', () => {
  const completed = [
    buildReminder({ text: 'A', done: true, completedAt: '2027-01-07T15:00:00.000Z' }),
    buildReminder({ text: 'B', done: true, completedAt: '2027-01-07T14:59:59.999Z' }),
    buildReminder({ text: 'C', done: true, completedAt: '2026-07-01T12:00:00.000Z' }),
  ];

  it('returns one section for each day, the latest first', () => {
    expect(summarizeSections(groupByCompletionDate(completed, 'UTC'))).toEqual([
      ['2027-01-07', 'A', 'B'],
      ['2026-07-01', 'C'],
    ]);
  });

  it('splits the days at local midnight', () => {
    expect(summarizeSections(groupByCompletionDate(completed, 'Asia/Tokyo'))).toEqual([
      ['2027-01-08', 'A'],
      ['2027-01-07', 'B'],
      ['2026-07-01', 'C'],
    ]);
  });

  it('dates a reminder without completedAt by its updatedAt', () => {
    const imported = buildReminder({
      text: 'A',
      done: true,
      updatedAt: '2027-01-03T08:00:00.000Z',
    });

    expect(summarizeSections(groupByCompletionDate([imported], 'UTC'))).toEqual([
      ['2027-01-03', 'A'],
    ]);
  });
});
