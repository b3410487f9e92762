import fc from 'fast-check';
import { createClock } from '../clock';
import { LANGUAGES } from '../language';
import { MAX_TEXT_LENGTH } from '../reminder';
import { parseTypedDate } from './parseTypedDate';

const FRIDAY_MORNING = '2027-01-08T10:00Z';
const NOW = createClock(Date.parse(FRIDAY_MORNING), 'UTC');

function parseDue(input: string, instant = FRIDAY_MORNING, timeZone = 'UTC') {
  const result = parseTypedDate(input, 'en', createClock(Date.parse(instant), timeZone));
  return result && [result.dueDate, result.dueTime].join(' ').trim();
}

describe('a weekday', () => {
  it.each([
    ['Call Friday', '2027-01-15'],
    ['Call this Friday', '2027-01-08'],
    ['Call Friday 11am', '2027-01-08 11:00'],
    ['Call Friday 10am', '2027-01-15 10:00'],
    ['Call this coming Friday 11am', '2027-01-15 11:00'],
  ])('resolves "%s" on a Friday to %s', (input, expected) => {
    expect(parseDue(input)).toBe(expected);
  });

  it.each([
    ['2027-01-10T10:00Z', '2027-01-12'],
    ['2027-01-11T10:00Z', '2027-01-19'],
  ])('with "next" at %s lies in the following Monday-based week', (instant, expected) => {
    expect(parseDue('Call next Tuesday', instant)).toBe(expected);
  });
});

describe('a day of the month', () => {
  it('includes today', () => {
    expect(parseDue('Call January 8')).toBe('2027-01-08');
  });

  it('moves to next year once it has passed', () => {
    expect(parseDue('Call January 7')).toBe('2028-01-07');
  });

  it('skips a month that lacks it', () => {
    expect(parseDue('Rent on the 31st', '2027-02-01T10:00Z')).toBe('2027-03-31');
  });

  it.each(['Party April 31', 'Party February 29, 2027'])('is impossible in "%s"', (input) => {
    expect(parseDue(input)).toBeNull();
  });
});

describe('an hour without am or pm', () => {
  it.each([
    ['Call at 1', '10:00', '2027-01-08 13:00'],
    ['Call at 6', '19:00', '2027-01-09 18:00'],
    ['Call at 06:00', '10:00', '2027-01-09 06:00'],
    ['Call at 7', '06:00', '2027-01-08 07:00'],
    ['Call at 7', '07:00', '2027-01-08 19:00'],
    ['Call at 7', '19:00', '2027-01-09 07:00'],
    ['Call today at 7', '10:00', '2027-01-08 19:00'],
    ['Call tomorrow at 7', '10:00', '2027-01-09 07:00'],
    ['Call at 12', '13:00', '2027-01-09 12:00'],
  ])('resolves "%s" at %s to %s', (input, time, expected) => {
    expect(parseDue(input, `2027-01-08T${time}Z`)).toBe(expected);
  });
});

describe("the clock's time zone", () => {
  it.each([
    ['Pacific/Kiritimati', '2027-01-10'],
    ['Pacific/Pago_Pago', '2027-01-08'],
  ])('decides which day follows today in %s', (timeZone, expected) => {
    expect(parseDue('Call tomorrow', FRIDAY_MORNING, timeZone)).toBe(expected);
  });

  it.each([
    ['2027-03-14T06:30Z', '2027-03-14 04:30'],
    ['2027-11-07T04:30Z', '2027-11-07 01:30'],
  ])('counts elapsed hours across the daylight saving change after %s', (instant, expected) => {
    expect(parseDue('Call in 2 hours', instant, 'America/New_York')).toBe(expected);
  });

  it('counts calendar days across a daylight saving change', () => {
    expect(parseDue('Call in 1 day', '2027-03-14T04:30Z', 'America/New_York')).toBe('2027-03-14');
  });

  it.each(['Call March 14 at 2:30am', 'Call in 30 minutes'])(
    'keeps the time of "%s", which another zone skips',
    (input) => {
      expect(parseDue(input, '2027-03-13T17:00Z', 'Asia/Tokyo')).toBe('2027-03-14 02:30');
    },
  );
});

describe('the text limit', () => {
  it('admits an input of MAX_TEXT_LENGTH', () => {
    expect(parseDue(' tomorrow'.padStart(MAX_TEXT_LENGTH, 'x'))).toBe('2027-01-09');
  });

  it('rejects a longer input', () => {
    expect(parseDue(' tomorrow'.padStart(MAX_TEXT_LENGTH + 1, 'x'))).toBeNull();
  });
});

describe.each(LANGUAGES)('arbitrary text in %s', (language) => {
  const options = { seed: 20270108, numRuns: 200 };
  const dateTokens = fc.constantFrom(
    ...'0 3 15 24 99 2028 9:30 15:00 : . / - ( ) h pm at in March tomorrow 😀'.split(' '),
    ...'morgen mañana amanhã demain domani завтра yarın غدًا 明天 明日 내일 点 時 시'.split(' '),
  );

  it('never throws', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (input) => {
      expect(() => parseTypedDate(input, language, NOW)).not.toThrow();
    });

    fc.assert(property, options);
  });

  it('yields only well-formed results', () => {
    const results = fc
      .sample(fc.array(dateTokens, { maxLength: 6 }), options)
      .flatMap((tokens) => parseTypedDate(tokens.join(' '), language, NOW) ?? []);

    expect(results).not.toHaveLength(0);
    for (const result of results) {
      expect(result).toEqual({
        text: expect.stringMatching(/^\S(.*\S)?$/),
        dueDate: expect.stringMatching(/^202[78]-\d\d-\d\d$/),
        dueTime: result.dueTime && expect.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
      });
    }
  });
});
