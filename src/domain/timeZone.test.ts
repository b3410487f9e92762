import dayjs from 'dayjs';
import fc from 'fast-check';
import { toTimestamp } from './calendar';
import { getStartOfDay, toEpochMs, toWallClock } from './timeZone';

const EQUAL_TIMES = [
  ['2027-01-08T00:00:00.000Z', 'UTC', '2027-01-08', '00:00'],
  ['2027-01-08T15:00:00.000Z', 'Asia/Tokyo', '2027-01-09', '00:00'],
  ['2027-01-01T04:59:00.000Z', 'America/New_York', '2026-12-31', '23:59'],
  ['2027-07-20T14:00:00.000Z', 'America/New_York', '2027-07-20', '10:00'],
  ['2027-01-08T10:00:00.000Z', 'Asia/Kathmandu', '2027-01-08', '15:45'],
  ['2027-01-08T10:00:00.000Z', 'Pacific/Kiritimati', '2027-01-09', '00:00'],
];

it.each(EQUAL_TIMES)('reads %s in %s as %s %s', (timestamp, timeZone, date, time) => {
  expect(toWallClock(Date.parse(timestamp), timeZone)).toEqual({ date, time });
});

it.each(EQUAL_TIMES)('resolves to %s in %s from %s %s', (timestamp, timeZone, date, time) => {
  expect(toTimestamp(toEpochMs({ date, time }, timeZone))).toBe(timestamp);
});

it.each([
  ['Europe/Berlin', '2027-03-28'],
  ['America/New_York', '2027-03-14'],
  ['Australia/Sydney', '2027-10-03'],
])('moves the 02:30 that %s skips on %s to 03:30', (timeZone, date) => {
  const epochMs = toEpochMs({ date, time: '02:30' }, timeZone);

  expect(toWallClock(epochMs, timeZone)).toEqual({ date, time: '03:30' });
});

it.each([
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['Australia/Sydney', '2027-04-04', '02:30', '2027-04-03T15:30:00.000Z'],
])('resolves a time that %s repeats on %s to its first', (timeZone, date, time, expected) => {
  expect(toTimestamp(toEpochMs({ date, time }, timeZone))).toBe(expected);
});

it.each([
  ['has one midnight', 'Asia/Tokyo', '2027-01-08', '2027-01-07T15:00:00.000Z'],
  ['skips midnight', 'America/Santiago', '2027-09-05', '2027-09-05T04:00:00.000Z'],
  ['repeats midnight', 'America/Havana', '2027-11-07', '2027-11-07T04:00:00.000Z'],
])('starts a day that %s at its first instant', (_description, timeZone, date, expected) => {
  expect(getStartOfDay(date, timeZone)).toBe(expected);
});

describe.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'the weekly offsets of %s',
  (timeZone) => {
    // These five weeks contain a change of offset in each of the zones.
    const epochMsArbitrary = fc.integer({ min: Date.UTC(2027, 2, 7), max: Date.UTC(2027, 3, 11) });
    const options = { seed: 20270108, numRuns: 1000, unbiased: true };

    it('give the wall clock that dayjs gives', () => {
      const property = fc.property(epochMsArbitrary, (epochMs) => {
        const { date, time } = toWallClock(epochMs, timeZone);

        expect(`${date} ${time}`).toBe(dayjs(epochMs).tz(timeZone).format('YYYY-MM-DD HH:mm'));
      });
      fc.assert(property, options);
    });

    it('give the instant that dayjs gives', () => {
      const property = fc.property(epochMsArbitrary, (epochMs) => {
        const { date, time } = toWallClock(epochMs, 'UTC');

        expect(toEpochMs({ date, time }, timeZone)).toBe(
          dayjs.tz(`${date}T${time}`, timeZone).valueOf(),
        );
      });
      fc.assert(property, options);
    });
  },
);
