import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { advanceTime, renderApp } from '../renderApp';

const PARCEL = buildReminder({ text: 'Parcel' });

function getCheckbox() {
  return screen.getByRole('checkbox', { name: 'Parcel' });
}

it('checks a pressed checkbox before the list moves its row', async () => {
  await renderApp({ reminders: [PARCEL] });

  fireEvent.press(getCheckbox());

  expect(getCheckbox()).toBeChecked();
});

it('reopens a reminder that is pressed again before the list moves its row', async () => {
  const app = await renderApp({ reminders: [PARCEL] });

  fireEvent.press(getCheckbox());
  fireEvent.press(getCheckbox());
  await advanceTime(0);

  expect(readStoredReminders(app.storage)).toMatchObject([{ done: false }]);
});
