import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildReminder } from '../buildReminder';
import { renderApp } from '../renderApp';
import { getListOutline, sortByCellIndex } from './screenQueries';
import { enterText, pressControl } from './userActions';

const PARCEL = buildReminder({
  text: 'Parcel',
  done: true,
  completedAt: '2027-01-08T09:15:00.000Z',
});
const FORM = buildReminder({ text: 'Form', done: true, completedAt: '2027-01-07T09:00:00.000Z' });
const GIFTS = buildReminder({ text: 'Gifts', done: true, completedAt: '2026-12-23T09:00:00.000Z' });

async function openCompleted(reminders, options = {}) {
  await renderApp({ reminders, ...options });
  await pressControl('button', 'Settings');
  await pressControl('button', /^Completed/);
}

/** Like `getListOutline`, for rows that have a Restore button in place of a checkbox. */
function getCompletedOutline() {
  const [, ...headers] = screen.getAllByRole('heading');
  const restoreButtons = screen.queryAllByRole('button', { name: /^Restore / });
  return sortByCellIndex([...headers, ...restoreButtons]).map(({ props }) =>
    props.role === 'heading'
      ? `# ${props.children}`
      : props.accessibilityLabel.replace('Restore ', ''),
  );
}

it('shows its empty state beside reminders that are open or deleted', async () => {
  await openCompleted([buildReminder(), { ...PARCEL, deleted: true, deletedAt: PARCEL.updatedAt }]);

  expect(screen.getByText('Nothing completed yet')).toBeOnTheScreen();
});

it('lists completed reminders by day, the latest first', async () => {
  await openCompleted([GIFTS, PARCEL, FORM]);

  expect(getCompletedOutline()).toEqual([
    '# Today',
    'Parcel',
    '# Yesterday',
    'Form',
    '# Wed, 23 Dec 2026',
    'Gifts',
  ]);
});

it('shows the local time of completion', async () => {
  await openCompleted([PARCEL], { timeZone: 'Asia/Tokyo' });

  expect(screen.getByText('Done at 18:15')).toBeOnTheScreen();
});

it('shows only the reminders that match its filter', async () => {
  await openCompleted([PARCEL, FORM]);

  await enterText('Filter', 'for');

  expect(getCompletedOutline()).toEqual(['# Yesterday', 'Form']);
});

it('says when no reminder matches', async () => {
  await openCompleted([PARCEL]);

  await enterText('Filter', 'milk');

  expect(screen.getByText('No reminders match')).toBeOnTheScreen();
});

it.each(['Restore Form', 'Delete Form'])('removes the row after "%s"', async (label) => {
  await openCompleted([PARCEL, FORM]);

  await pressControl('button', label);

  expect(getCompletedOutline()).toEqual(['# Today', 'Parcel']);
});

it('returns a restored reminder to the list, open', async () => {
  await openCompleted([FORM]);

  await pressControl('button', 'Restore Form');
  await pressControl('button', 'Back');
  await pressControl('button', 'Back');

  expect(getListOutline()).toEqual(['# No date', 'Form']);
});

it('brings a deleted reminder back under its day with Undo', async () => {
  await openCompleted([FORM]);
  await pressControl('button', 'Delete Form');

  await pressControl('button', 'Undo');

  expect(getCompletedOutline()).toEqual(['# Yesterday', 'Form']);
});

it('dismisses the keyboard, which would cover Undo, on Delete', async () => {
  await openCompleted([FORM]);
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('button', 'Delete Form');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
