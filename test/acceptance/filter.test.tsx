import { screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { renderApp } from '../renderApp';
import { getListOutline } from './screenQueries';
import { enterText, pressControl } from './userActions';

async function renderFilteredList(filterText) {
  await renderApp({
    reminders: [
      buildReminder({ text: 'Parcel' }),
      buildReminder({ text: 'Form', dueDate: '2027-01-07' }),
    ],
  });
  await enterText('Filter', filterText);
}

async function addReminder(text) {
  await enterText('New reminder', text);
  await pressControl('button', 'Add reminder');
  await pressControl('button', 'Save');
}

it('check 7: shows only the reminders that match the filter', async () => {
  await renderFilteredList('par');

  expect(getListOutline()).toEqual(['# No date', 'Parcel']);
});

it('says when no reminder matches', async () => {
  await renderFilteredList('milk');

  expect(screen.getByText('No reminders match')).toBeOnTheScreen();
});

it('shows every reminder again after Clear filter', async () => {
  await renderFilteredList('milk');

  await pressControl('button', 'Clear filter');

  expect(getListOutline()).toEqual(['# Overdue', 'Form', '# No date', 'Parcel']);
});

it('is cleared by a Save whose row it would hide', async () => {
  await renderFilteredList('par');

  await addReminder('Milk');

  expect(screen.getByLabelText('Filter')).toHaveDisplayValue('');
  expect(getListOutline()).toContain('Milk');
});

it('stays after a Save whose row matches it', async () => {
  await renderFilteredList('par');

  await addReminder('Parking');

  expect(getListOutline()).toEqual(['# No date', 'Parcel', 'Parking']);
});
