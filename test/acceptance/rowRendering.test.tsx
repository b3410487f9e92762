import { fireEvent, screen } from '@testing-library/react-native';
import * as rowActions from '../../src/screens/ReminderList/useRowActions';
import { buildReminder } from '../buildReminder';
import { advanceTime, renderApp } from '../renderApp';

/** Returns a function that lists the rows rendered since the list settled. Each render of a row calls the hook. */
async function renderRows() {
  const hookSpy = jest.spyOn(rowActions, 'useRowActions');
  const reminders = ['Parcel', 'Plumber', 'Permit'].map((text) =>
    buildReminder({ text, dueDate: '2027-01-08', dueTime: '18:00' }),
  );
  await renderApp({ now: '2027-01-08T10:00', reminders });
  await advanceTime(1000);
  hookSpy.mockClear();
  return () => [...new Set(hookSpy.mock.calls.map(([reminder]) => reminder.text))];
}

it('renders only the completed row again', async () => {
  const getRenderedTexts = await renderRows();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Parcel' }));
  await advanceTime(2000);

  expect(getRenderedTexts()).toEqual(['Parcel']);
});

it('renders no row again on a minute tick that changes nothing', async () => {
  const getRenderedTexts = await renderRows();

  await advanceTime(60_000);

  expect(getRenderedTexts()).toEqual([]);
});

it('renders no row again on a keystroke in the quick-add field', async () => {
  const getRenderedTexts = await renderRows();

  fireEvent.changeText(screen.getByLabelText('New reminder'), 'Dentist tomorrow');

  expect(getRenderedTexts()).toEqual([]);
});
