import fc from 'fast-check';
import { addDays, addToDate } from './calendar';
import { getNextOccurrence, getNextSeriesDate } from './recurrence';

/** A Friday. */
const NOW = { date: '2027-01-08', time: '10:00' };

function buildRule(frequency, startDate, dueTime = null) {
  return { frequency, startDate, dueTime, leadMinutes: 0 };
}

describe('getNextSeriesDate', () => {
  it.each([
    ['daily', ['2027-12-30', '2027-12-31', '2028-01-01']],
    ['daily', ['2028-02-28', '2028-02-29', '2028-03-01']],
    ['weekdays', ['2027-01-07', '2027-01-08', '2027-01-11', '2027-01-12']],
    ['weekdays', ['2027-01-09', '2027-01-11']],
    ['weekly', ['2027-03-22', '2027-03-29', '2027-04-05']],
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
    ['monthly', ['2028-01-30', '2028-02-29', '2028-03-30']],
    ['monthly', ['2027-02-28', '2027-03-28']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('continues a %s series as %j', (frequency, dates) => {
    const rule = buildRule(frequency, dates[0]);

    const nextDates = dates.slice(0, -1).map((date) => getNextSeriesDate(rule, date));

    expect(nextDates).toEqual(dates.slice(1));
  });

  it.each([
    ['weekly', 'week'],
    ['monthly', 'month'],
    ['yearly', 'year'],
  ])('finds the %s date that stepping from startDate finds', (frequency, unit) => {
    const dates = fc.nat(1500).map((dayCount) => addDays('2027-12-01', dayCount));
    const startDates = fc.oneof(dates, fc.constantFrom('2028-01-31', '2028-02-29'));
    const property = fc.property(startDates, dates, (startDate, afterDate) => {
      let stepCount = 0;
      while (addToDate(startDate, stepCount, unit) <= afterDate) stepCount += 1;

      const nextDate = getNextSeriesDate(buildRule(frequency, startDate), afterDate);

      expect(nextDate).toBe(addToDate(startDate, stepCount, unit));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getNextOccurrence at 10:00 on Friday 8 January', () => {
  it('takes the time with its lead from the rule', () => {
    const rule = { ...buildRule('daily', '2027-01-01', '18:00'), leadMinutes: 30 };

    expect(getNextOccurrence(rule, '2027-01-08', NOW)).toEqual({
      dueDate: '2027-01-09',
      dueTime: '18:00',
      leadMinutes: 30,
    });
  });

  it('follows an occurrence that is completed early', () => {
    const rule = buildRule('weekly', '2027-01-04');

    expect(getNextOccurrence(rule, '2027-01-18', NOW).dueDate).toBe('2027-01-25');
  });

  it.each([
    ['weekly', '2027-01-07', '2027-01-09', '2027-01-14'],
    ['monthly', '2026-12-31', '2027-01-09', '2027-01-31'],
    ['weekdays', '2027-01-08', '2027-01-09', '2027-01-11'],
  ])(
    'returns to a %s series from %s after a postponement to %s',
    (frequency, startDate, dueDate, expected) => {
      expect(getNextOccurrence(buildRule(frequency, startDate), dueDate, NOW).dueDate).toBe(
        expected,
      );
    },
  );

  it.each([
    ['daily', '2019-05-05', '2027-01-08'],
    ['weekly', '2026-06-01', '2027-01-11'],
    ['monthly', '2025-08-31', '2027-01-31'],
    ['yearly', '2020-02-29', '2027-02-28'],
  ])('skips the %s occurrences missed since %s', (frequency, dueDate, expected) => {
    expect(getNextOccurrence(buildRule(frequency, dueDate), dueDate, NOW).dueDate).toBe(expected);
  });

  it.each([
    ['09:59', '2027-01-11'],
    ['10:00', '2027-01-08'],
    [null, '2027-01-08'],
  ])('follows a missed weekday occurrence with dueTime %s on %s', (dueTime, expected) => {
    const rule = buildRule('weekdays', '2027-01-04', dueTime);

    expect(getNextOccurrence(rule, '2027-01-04', NOW).dueDate).toBe(expected);
  });
});
