import { screen } from '@testing-library/react-native';
import { launchTestApp, readStoredReminders } from '../createTestApp';
import { PHONE_WIDTH, TABLET_WIDTH, advanceTime, mountApp, renderApp } from '../renderApp';
import { getListOutline, getScreenTitle } from './screenQueries';
import { emitSystemEvent, enterText, pressControl } from './userActions';

const ADD_URL = 'jotbell://add?text=Buy%20milk';

function openUrl({ links }, url) {
  return emitSystemEvent(() => links.emitIncomingUrl(url));
}

it('opens the Editor with the text filled in', async () => {
  await openUrl(await renderApp(), ADD_URL);

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Buy milk');
});

it('opens the Editor for the link that launched the app', async () => {
  const app = launchTestApp();
  app.links.emitIncomingUrl(ADD_URL);

  await mountApp(app);

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Buy milk');
});

it('never saves by itself', async () => {
  const app = await renderApp();

  await openUrl(app, ADD_URL);
  await advanceTime(60_000);

  expect(readStoredReminders(app.storage)).toEqual([]);
});

it('keeps the text in the quick-add field', async () => {
  const app = await renderApp();
  await enterText('New reminder', 'Parcel');
  await openUrl(app, ADD_URL);

  await pressControl('button', 'Save');

  expect(screen.getByLabelText('New reminder')).toHaveDisplayValue('Parcel');
});

it.each([PHONE_WIDTH, TABLET_WIDTH])(
  'shows the saved row when the link arrived in Settings, at %i pt',
  async (windowWidth) => {
    const app = await renderApp({ windowWidth });
    await pressControl('button', 'Settings');
    await openUrl(app, ADD_URL);

    await pressControl('button', 'Save');

    expect(getListOutline()).toEqual(['# No date', 'Buy milk']);
  },
);

it('ignores another jotbell:// URL', async () => {
  await openUrl(await renderApp(), 'jotbell://delete?text=Buy%20milk');

  expect(getScreenTitle()).toBe('Friday');
});
