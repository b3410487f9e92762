import { createClock, isClockCurrent } from './clock';

it('describes the local minute of a 23-hour day', () => {
  expect(createClock(Date.parse('2027-03-28T10:00:42Z'), 'Europe/Berlin')).toEqual({
    date: '2027-03-28',
    time: '12:00',
    timeZone: 'Europe/Berlin',
    yesterday: '2027-03-27',
    tomorrow: '2027-03-29',
    minuteStartMs: Date.parse('2027-03-28T10:00:00Z'),
    startOfToday: '2027-03-27T23:00:00.000Z',
    startOfTomorrow: '2027-03-28T22:00:00.000Z',
  });
});

it.each([
  ['10:00:59.999', 'UTC', true],
  ['10:01:00.000', 'UTC', false],
  ['09:59:59.999', 'UTC', false],
  ['10:00:30.000', 'Asia/Tokyo', false],
])('reports a clock of 10:00 UTC at %s in %s as current: %s', (time, timeZone, expected) => {
  const clock = createClock(Date.parse('2027-01-08T10:00:30Z'), 'UTC');

  expect(isClockCurrent(clock, Date.parse(`2027-01-08T${time}Z`), timeZone)).toBe(expected);
});
