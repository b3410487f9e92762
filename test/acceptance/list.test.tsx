import { screen } from '@testing-library/react-native';
import { getColors } from '../../src/theme/colors';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { renderApp } from '../renderApp';
import { getListOutline, getRow, getScreenTitle } from './screenQueries';
import { pressControl, runRowAction } from './userActions';

const COLORS = getColors('light', 'green');
const YESTERDAY = '2027-01-07';
const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const DONE_TODAY = { done: true, completedAt: '2027-01-08T09:00:00.000Z' };

function renderList(...fieldSets) {
  return renderApp({ reminders: fieldSets.map((fields) => buildReminder(fields)) });
}

describe('sections', () => {
  it('check 1: shows the empty state without sections on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('Nothing to remember yet')).toBeOnTheScreen();
    expect(getListOutline()).toEqual([]);
  });

  it('check 4: shows a reminder dated yesterday under Overdue in red', async () => {
    await renderList({ text: 'Parcel', dueDate: YESTERDAY });

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel']);
    expect(screen.getByText('Parcel')).toHaveStyle({ color: COLORS.danger });
  });

  it.each([
    [TODAY, 'Today'],
    [TOMORROW, 'Tomorrow'],
    ['2027-03-11', 'Thu, 11 Mar'],
    ['2028-03-14', 'Tue, 14 Mar 2028'],
    [null, 'No date'],
  ])('titles the section of dueDate %s "%s"', async (dueDate, title) => {
    await renderList({ text: 'Parcel', dueDate });

    expect(getListOutline()).toEqual([`# ${title}`, 'Parcel']);
  });
});

describe('header', () => {
  it('counts only the rows of Overdue or Today in the progress ring', async () => {
    await renderList(
      { dueDate: YESTERDAY },
      { dueDate: TODAY },
      { dueDate: TODAY, ...DONE_TODAY },
      { dueDate: TOMORROW },
      { dueDate: null, ...DONE_TODAY },
    );

    expect(screen.getByRole('img', { name: '1 of 3 done today' })).toBeOnTheScreen();
  });

  it('says when the last reminder of today is done', async () => {
    await renderList({ text: 'Parcel', dueDate: TODAY });

    await pressControl('checkbox', 'Parcel');

    expect(screen.getByText(/All done/)).toBeOnTheScreen();
  });
});

describe('completing', () => {
  it('stores the time of completion', async () => {
    const { storage } = await renderList({ text: 'Parcel' });

    await pressControl('checkbox', 'Parcel');

    expect(readStoredReminders(storage)).toMatchObject([
      { done: true, completedAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it('moves an overdue row to the bottom of Today', async () => {
    await renderList({ text: 'Parcel', dueDate: YESTERDAY }, { text: 'Form', dueDate: TODAY });

    await pressControl('checkbox', 'Parcel');

    expect(getListOutline()).toEqual(['# Today', 'Form', 'Parcel']);
  });

  it('strikes an overdue row through in a color that is not red', async () => {
    await renderList({ text: 'Parcel', dueDate: YESTERDAY });

    await pressControl('checkbox', 'Parcel');

    expect(screen.getByText('Parcel')).toHaveStyle({
      textDecorationLine: 'line-through',
      color: COLORS.textMuted,
    });
  });

  it('returns an unchecked row to Overdue', async () => {
    await renderList({ text: 'Parcel', dueDate: YESTERDAY, ...DONE_TODAY });

    await pressControl('checkbox', 'Parcel');

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel']);
  });
});

describe('a row', () => {
  it.each([
    [{ dueDate: TODAY, dueTime: '18:30' }, '18:30'],
    [{ dueDate: TODAY, dueTime: '18:30', leadMinutes: 30 }, '30 min before'],
    [{ dueDate: YESTERDAY }, 'Yesterday'],
    [{ dueDate: '2027-01-02', dueTime: '18:30' }, '2 Jan, 18:30'],
  ])('with %j shows "%s"', async (fields, expected) => {
    await renderList(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['شراء iPhone', 'rtl', 'en'],
    ['Buy iPhone', 'ltr', 'ar'],
  ])('writes "%s" %s in the %s interface', async (text, writingDirection, language) => {
    await renderApp({ reminders: [buildReminder({ text })], settings: { language } });

    expect(screen.getByText(text)).toHaveStyle({ writingDirection });
  });

  it('reports its completion to a screen reader', async () => {
    await renderList({ text: 'Parcel', ...DONE_TODAY }, { text: 'Form' });

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Parcel');
  });

  it.each([
    [{ dueDate: YESTERDAY }, ['Move to tomorrow', 'Delete']],
    [{ dueDate: TODAY }, ['Move to tomorrow', 'Delete']],
    [{ dueDate: null }, ['Move to tomorrow', 'Delete']],
    [{ dueDate: TOMORROW }, ['Delete']],
    [DONE_TODAY, ['Delete']],
  ])('with %j offers the accessibility actions %j', async (fields, expected) => {
    await renderList({ text: 'Parcel', ...fields });

    expect(getRow('Parcel').props.accessibilityActions.map(({ label }) => label)).toEqual(expected);
  });

  it.each([
    ['completed', () => pressControl('checkbox', 'Parcel')],
    ['deleted', () => runRowAction('Parcel', 'delete')],
  ])('gives one haptic tick when it is %s', async (_description, changeRow) => {
    const { haptics } = await renderList({ text: 'Parcel' });

    await changeRow();

    expect(haptics.tickCount).toBe(1);
  });
});

describe('a link in a row', () => {
  it('opens in the browser', async () => {
    const { links } = await renderList({ text: 'Pay at example.com.' });

    await pressControl('link', 'example.com');

    expect(links.openedUrls).toEqual(['https://example.com']);
  });

  it('does not open the Editor', async () => {
    await renderList({ text: 'Pay at example.com.' });

    await pressControl('link', 'example.com');

    expect(getScreenTitle()).toBe('Friday');
  });
});

describe('the text of a row', () => {
  it('is no screen reader stop, because the checkbox says it', async () => {
    await renderList({ text: 'Parcel' });

    expect(screen.getByText('Parcel')).toHaveProp('accessible', false);
  });

  it('is a screen reader stop when it has a link', async () => {
    await renderList({ text: 'Pay at example.com' });

    expect(screen.getByText('Pay at example.com')).toHaveProp('accessible', true);
  });
});
