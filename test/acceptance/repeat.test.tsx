import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { advanceTime, renderApp } from '../renderApp';
import { getListOutline } from './screenQueries';
import { pressControl, runRowAction } from './userActions';

const ONCE = buildReminder({ text: 'Bins', dueDate: '2027-01-08' });
const WEEKLY = {
  ...ONCE,
  recurrenceRule: { frequency: 'weekly', startDate: '2027-01-08', dueTime: null, leadMinutes: 0 },
};

async function saveFrequency(label) {
  await pressControl('button', 'Edit Bins');
  await pressControl('button', /^Repeat/);
  await pressControl('radio', label);
  await pressControl('button', 'Save');
}

async function uncheckOccurrence() {
  fireEvent.press(screen.getByRole('checkbox', { checked: true }));
  await advanceTime(0);
}

it('is not offered without a date', async () => {
  await renderApp();

  await pressControl('button', 'Add reminder');

  expect(screen.queryByRole('button', { name: /^Repeat/ })).not.toBeOnTheScreen();
});

it('shows the frequency in the row', async () => {
  await renderApp({ reminders: [WEEKLY] });

  expect(screen.getByText('Every week')).toBeOnTheScreen();
});

it('follows a completed occurrence with the next one of the chosen frequency', async () => {
  await renderApp({ reminders: [ONCE] });
  await saveFrequency('Every month');

  await pressControl('checkbox', 'Bins');

  expect(getListOutline()).toEqual(['# Today', 'Bins', '# Mon, 8 Feb', 'Bins']);
});

it('ends the series with Never', async () => {
  await renderApp({ reminders: [WEEKLY] });
  await saveFrequency('Never');

  await pressControl('checkbox', 'Bins');

  expect(getListOutline()).toEqual(['# Today', 'Bins']);
});

it('keeps the weekday of the series after Tomorrow', async () => {
  await renderApp({ reminders: [WEEKLY] });
  await runRowAction('Bins', 'tomorrow');

  await pressControl('checkbox', 'Bins');

  expect(getListOutline()).toEqual(['# Tomorrow', 'Bins', '# Fri, 15 Jan', 'Bins']);
});

it('removes the successor when the occurrence is unchecked', async () => {
  await renderApp({ reminders: [WEEKLY] });
  await pressControl('checkbox', 'Bins');

  await uncheckOccurrence();

  expect(getListOutline()).toEqual(['# Today', 'Bins']);
});

it('brings one successor back when the occurrence is checked again', async () => {
  await renderApp({ reminders: [WEEKLY] });
  await pressControl('checkbox', 'Bins');
  await uncheckOccurrence();

  await pressControl('checkbox', 'Bins');

  expect(getListOutline()).toEqual(['# Today', 'Bins', '# Fri, 15 Jan', 'Bins']);
});
