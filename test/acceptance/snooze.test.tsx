import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/calendar';
import { buildReminder } from '../buildReminder';
import { advanceTime, renderApp } from '../renderApp';

function renderSnoozedReminder() {
  const reminder = buildReminder({
    dueDate: '2027-01-08',
    snoozedUntil: '2027-01-08T09:15:00.000Z',
  });
  return renderApp({ now: '2027-01-08T10:00', timeZone: 'Europe/Berlin', reminders: [reminder] });
}

it('shows the local time of a snooze on its row', async () => {
  await renderSnoozedReminder();

  expect(screen.getByText('Snoozed until 10:15')).toBeOnTheScreen();
});

it('stops showing a snooze once it has alerted', async () => {
  await renderSnoozedReminder();

  await advanceTime(15 * MINUTE_MS);

  expect(screen.queryByText(/Snoozed/)).not.toBeOnTheScreen();
});
