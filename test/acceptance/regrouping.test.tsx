import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/calendar';
import { buildReminder } from '../buildReminder';
import { setLocalTime } from '../createTestApp';
import { advanceTime, renderApp } from '../renderApp';
import { getListOutline, getScreenTitle } from './screenQueries';
import { emitSystemEvent } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-08', dueTime: '10:00' });
const FORM = buildReminder({ text: 'Form', dueDate: '2027-01-09' });

describe('on the minute', () => {
  it.each([
    [14_999, 'Today'],
    [15_000, 'Overdue'],
  ])('%i ms after a launch at 10:00:45, a 10:00 row is under %s', async (elapsedMs, title) => {
    jest.setSystemTime(new Date('2027-01-08T10:00:45Z'));
    await renderApp({ reminders: [PARCEL] });

    await advanceTime(elapsedMs);

    expect(getListOutline()).toEqual([`# ${title}`, 'Parcel']);
  });
});

describe('at local midnight', () => {
  async function renderAcrossMidnight(reminders) {
    await renderApp({ now: '2027-01-08T23:58', timeZone: 'Asia/Tokyo', reminders });
    await advanceTime(2 * MINUTE_MS);
  }

  it('moves each section up a day', async () => {
    await renderAcrossMidnight([{ ...PARCEL, dueTime: null }, FORM]);

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel', '# Today', 'Form']);
  });

  it('hides the rows completed the day before', async () => {
    await renderAcrossMidnight([{ ...FORM, done: true, completedAt: '2027-01-08T14:00:00.000Z' }]);

    expect(getListOutline()).toEqual([]);
  });

  it('shows the new day in the header', async () => {
    await renderAcrossMidnight([]);

    expect(getScreenTitle()).toBe('Saturday');
  });
});

describe('on wake', () => {
  async function renderAndWakeAt(localTime) {
    const { lifecycle } = await renderApp({ now: '2027-01-07T22:00', reminders: [PARCEL] });
    await emitSystemEvent(() => lifecycle.setActive(false));
    setLocalTime(localTime);
    await emitSystemEvent(() => lifecycle.setActive(true));
  }

  it('regroups at once', async () => {
    await renderAndWakeAt('2027-01-08T07:00');

    expect(getListOutline()).toEqual(['# Today', 'Parcel']);
  });

  it('resumes regrouping on the minute', async () => {
    await renderAndWakeAt('2027-01-08T10:00');

    await advanceTime(MINUTE_MS);

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel']);
  });
});

describe('after a change of time zone from Tokyo to New York', () => {
  beforeEach(async () => {
    const { timeProvider } = await renderApp({
      now: '2027-01-08T11:00',
      timeZone: 'Asia/Tokyo',
      reminders: [PARCEL],
    });
    timeProvider.timeZone = 'America/New_York';
    await advanceTime(MINUTE_MS);
  });

  it('groups by the new local date', () => {
    expect(getListOutline()).toEqual(['# Tomorrow', 'Parcel']);
  });

  it('keeps the wall-clock time of a row', () => {
    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });
});
