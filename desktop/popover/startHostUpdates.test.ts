import { getI18n } from '../../src/i18n/getI18n';
import { setReminderDone } from '../../src/redux/thunks/reminderThunks';
import { updateSettings } from '../../src/redux/thunks/settingsThunks';
import { buildReminder } from '../../test/buildReminder';
import { createTestApp, setLocalTime } from '../../test/createTestApp';
import type { TestAppOptions } from '../../test/createTestApp';
import { createFakeHost } from '../test/createFakeHost';
import { createHostLifecycle } from './services/createHostLifecycle';
import { startHostUpdates } from './startHostUpdates';

async function startApp(options: TestAppOptions = {}) {
  const handlers = { setStatusItem: jest.fn(), setColorScheme: jest.fn() };
  const { bridge, sendEvent } = createFakeHost(handlers);
  const lifecycle = createHostLifecycle(bridge);
  const { store, logger } = await createTestApp({ now: '2027-01-08T10:00', lifecycle, ...options });
  startHostUpdates(store, bridge, logger);
  const getSentCounts = () => handlers.setStatusItem.mock.calls.map(([{ dueCount }]) => dueCount);
  return { ...handlers, store, sendEvent, getSentCounts };
}

it('counts the open reminders that are due by today', async () => {
  const dueDates = ['2027-01-07', '2027-01-08', '2027-01-09', null];

  const { getSentCounts } = await startApp({
    reminders: dueDates.map((dueDate) => buildReminder({ dueDate })),
  });

  expect(getSentCounts()).toEqual([2]);
});

it('sends the count once when a reminder is completed', async () => {
  const reminder = buildReminder({ dueDate: '2027-01-08' });
  const { store, getSentCounts } = await startApp({ reminders: [reminder] });

  await store.dispatch(setReminderDone(reminder.id, true));

  expect(getSentCounts()).toEqual([1, 0]);
});

it('updates the count on a wake after midnight', async () => {
  const reminders = [buildReminder({ dueDate: '2027-01-09' })];
  const { sendEvent, getSentCounts } = await startApp({ reminders });
  setLocalTime('2027-01-09T07:00');

  sendEvent({ type: 'tick' });

  expect(getSentCounts()).toEqual([0, 1]);
});

it('sends the menu labels in the chosen language', async () => {
  const { store, setStatusItem } = await startApp();
  const { t } = getI18n('de');

  store.dispatch(updateSettings({ language: 'de' }));

  expect(setStatusItem).toHaveBeenNthCalledWith(2, {
    dueCount: 0,
    openLabel: t('menu.open'),
    quitLabel: t('menu.quit'),
  });
});

it('sends the chosen appearance', async () => {
  const { store, setColorScheme } = await startApp();

  store.dispatch(updateSettings({ theme: 'dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith({ colorScheme: 'dark' });
});
