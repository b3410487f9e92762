import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { version } from '../../package.json';
import { getColors } from '../../src/theme/colors';
import { buildReminder } from '../buildReminder';
import { FakeLoginItem } from '../fakes/FakeLoginItem';
import { FakeSystemPreferences } from '../fakes/FakeSystemPreferences';
import { renderApp, restartApp } from '../renderApp';
import { pressControl } from './userActions';

function buildSystemPreferences(overrides) {
  return Object.assign(new FakeSystemPreferences(), overrides);
}

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('button', 'Settings');
  return app;
}

function getSelectedOptions() {
  return screen
    .getAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('first run', () => {
  it.each([
    ['light', '24h', ['Light', 'Green', '24h', '15 min']],
    ['dark', '12h', ['Dark', 'Green', '12h', '15 min']],
  ])('follows a %s system with a %s clock', async (colorScheme, clockFormat, expected) => {
    await openSettings({ systemPreferences: buildSystemPreferences({ colorScheme, clockFormat }) });

    expect(getSelectedOptions()).toEqual(expected);
  });

  it('is the only launch that reads those values', async () => {
    const systemPreferences = buildSystemPreferences({ colorScheme: 'dark', clockFormat: '12h' });

    await restartApp(await renderApp(), { systemPreferences });
    await pressControl('button', 'Settings');

    expect(getSelectedOptions()).toEqual(['Light', 'Green', '24h', '15 min']);
  });
});

it('keeps every choice through a restart', async () => {
  const choices = ['Dark', 'Purple', '12h', '60 min'];
  const app = await openSettings();
  for (const choice of choices) await pressControl('radio', choice);

  await restartApp(app);
  await pressControl('button', 'Settings');

  expect(getSelectedOptions()).toEqual(choices);
});

it('check 10: shows a row at 18:30 as 6:30 PM after a switch to 12h', async () => {
  await openSettings({
    settings: { clock: '24h' },
    reminders: [buildReminder({ dueDate: '2027-01-08', dueTime: '18:30' })],
  });

  await pressControl('radio', '12h');
  await pressControl('button', 'Back');

  expect(screen.getByText('6:30 PM')).toBeOnTheScreen();
});

describe('Dark', () => {
  it('recolors the screen at once', async () => {
    await openSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: getColors('dark', 'green').text });
  });

  it('applies to the keyboard', async () => {
    await renderApp({ settings: { theme: 'dark' } });

    expect(screen.getByLabelText('New reminder')).toHaveProp('keyboardAppearance', 'dark');
  });

  it('is passed to the system when it is chosen', async () => {
    const { systemAppearance } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(systemAppearance.colorScheme).toBe('dark');
  });

  it('is passed to the system at launch', async () => {
    const { systemAppearance } = await renderApp({ settings: { theme: 'dark' } });

    expect(systemAppearance.colorScheme).toBe('dark');
  });
});

it('applies an accent color to the list at once', async () => {
  await openSettings({ reminders: [buildReminder({ text: 'Pay at example.com' })] });

  await pressControl('radio', 'Pink');
  await pressControl('button', 'Back');

  expect(screen.getByRole('link')).toHaveStyle({ color: getColors('light', 'pink').accentStrong });
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Jotbell ${version}`)).toBeOnTheScreen();
});

describe('Open at login', () => {
  const querySwitch = () => screen.queryByRole('switch', { name: 'Open at login' });

  function openSettingsWithLoginItem(overrides) {
    return openSettings({ loginItem: Object.assign(new FakeLoginItem(), overrides) });
  }

  it('is absent on a platform without login items', async () => {
    await openSettings();

    expect(querySwitch()).not.toBeOnTheScreen();
  });

  it('shows the state that the system reports', async () => {
    await openSettingsWithLoginItem({ isRegistered: true });

    expect(querySwitch()).toBeChecked();
  });

  it.each([true, false])('toggles a registration that is %s', async (isRegistered) => {
    const { loginItem } = await openSettingsWithLoginItem({ isRegistered });

    await pressControl('switch', 'Open at login');

    expect(loginItem.isRegistered).toBe(!isRegistered);
  });

  it('stays off with an error when the system refuses', async () => {
    await openSettingsWithLoginItem({ isFailing: true });

    await pressControl('switch', 'Open at login');

    expect(querySwitch()).not.toBeChecked();
    expect(screen.getByText('This couldn’t be changed')).toBeOnTheScreen();
  });
});

it('gives the status bar light content in the dark appearance', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});
