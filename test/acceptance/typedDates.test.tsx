import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { advanceTime, renderApp } from '../renderApp';

async function submitField(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

async function renderWithTypedDate() {
  const app = await renderApp({ now: '2027-01-08T10:00' });
  fireEvent.changeText(screen.getByLabelText('New reminder'), 'Dentist tomorrow 3pm');
  return app;
}

function dismissChip() {
  fireEvent.press(screen.getByRole('button', { name: 'Don’t use the date Tomorrow, 15:00' }));
}

it('shows a chip for a date in the quick-add text', async () => {
  await renderWithTypedDate();

  expect(screen.getByText('Tomorrow, 15:00')).toBeOnTheScreen();
});

it('saves the typed date apart from the text', async () => {
  const { storage } = await renderWithTypedDate();

  await submitField('New reminder');
  await submitField('Reminder text');

  expect(readStoredReminders(storage)).toMatchObject([
    { text: 'Dentist', dueDate: '2027-01-09', dueTime: '15:00' },
  ]);
});

it('keeps the text as typed when the chip is dismissed', async () => {
  const { storage } = await renderWithTypedDate();

  dismissChip();
  await submitField('New reminder');
  await submitField('Reminder text');

  expect(readStoredReminders(storage)).toMatchObject([
    { text: 'Dentist tomorrow 3pm', dueDate: null },
  ]);
});

it('finds dates again in the reminder after a dismissed chip', async () => {
  await renderWithTypedDate();
  dismissChip();
  await submitField('New reminder');
  await submitField('Reminder text');

  fireEvent.changeText(screen.getByLabelText('New reminder'), 'Gym tomorrow 7am');

  expect(screen.getByText('Tomorrow, 07:00')).toBeOnTheScreen();
});

it('does not parse the text of an existing reminder', async () => {
  const { storage } = await renderApp({ reminders: [buildReminder({ text: 'Dentist' })] });
  fireEvent.press(screen.getByRole('button', { name: 'Edit Dentist' }));

  fireEvent.changeText(screen.getByLabelText('Reminder text'), 'Dentist tomorrow 3pm');
  await submitField('Reminder text');

  expect(readStoredReminders(storage)).toMatchObject([
    { text: 'Dentist tomorrow 3pm', dueDate: null },
  ]);
});
