import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { advanceTime, renderApp } from '../renderApp';

it('check 1: shows the empty state without sections on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('Nothing to remember yet')).toBeOnTheScreen();
  expect(screen.getByRole('heading')).toHaveTextContent('Friday');
});

it('check 7: shows only the reminders that match the filter', async () => {
  await renderApp({
    reminders: [buildReminder({ text: 'Parcel' }), buildReminder({ text: 'Form' })],
  });

  fireEvent.changeText(screen.getByLabelText('Filter'), 'par');
  await advanceTime(0);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Parcel');
});

it('saves a reminder with Return in the quick-add field, then Return in the Editor', async () => {
  await renderApp();

  fireEvent.changeText(screen.getByLabelText('New reminder'), 'Call plumber');
  fireEvent(screen.getByLabelText('New reminder'), 'submitEditing');
  fireEvent(screen.getByLabelText('Reminder text'), 'submitEditing');
  await advanceTime(1000);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Call plumber');
});
