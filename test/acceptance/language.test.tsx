import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildReminder } from '../buildReminder';
import { FakeSystemPreferences } from '../fakes/FakeSystemPreferences';
import { renderApp, restartApp } from '../renderApp';
import { findAncestor, getListOutline, getScreenTitle } from './screenQueries';
import { emitSystemEvent, pressControl } from './userActions';

async function chooseLanguage(name, options = {}) {
  const app = await renderApp(options);
  await pressControl('button', 'Settings');
  await pressControl('button', /^Language/);
  await pressControl('radio', name);
  return app;
}

function buildSystemPreferences(languageTag) {
  return Object.assign(new FakeSystemPreferences(), { languageTags: [languageTag] });
}

function getLayoutDirection(element) {
  const getOwnDirection = ({ props }) => StyleSheet.flatten(props.style)?.direction;
  return getOwnDirection(findAncestor(element, getOwnDirection));
}

it.each([
  ['Українська', 'Мова'],
  ['简体中文', '语言'],
  ['العربية', 'اللغة'],
])('switches to %s at once', async (name, expectedTitle) => {
  await chooseLanguage(name);

  expect(getScreenTitle()).toBe(expectedTitle);
});

it('keeps the language through a restart', async () => {
  const reminders = [buildReminder({ text: 'Parcel', dueDate: '2027-03-11' })];
  const app = await chooseLanguage('日本語', { reminders });

  await restartApp(app);

  expect(getListOutline()).toEqual(['# 3月11日(木)', 'Parcel']);
});

it('passes the language to the system', async () => {
  const { systemAppearance } = await chooseLanguage('العربية');

  expect(systemAppearance.language).toBe('ar');
});

describe('System', () => {
  it('is the choice on first run', async () => {
    await renderApp({ systemPreferences: buildSystemPreferences('pt-BR') });

    expect(getScreenTitle()).toBe('Sexta-feira');
  });

  it('can be chosen again', async () => {
    await chooseLanguage('System', {
      settings: { language: 'en' },
      systemPreferences: buildSystemPreferences('de-AT'),
    });

    expect(getScreenTitle()).toBe('Sprache');
  });

  it('follows a change that was made while the app was in the background', async () => {
    const { lifecycle, systemPreferences } = await renderApp();
    await emitSystemEvent(() => lifecycle.setActive(false));
    systemPreferences.languageTags = ['de-DE'];

    await emitSystemEvent(() => lifecycle.setActive(true));

    expect(getScreenTitle()).toBe('Freitag');
  });
});

describe('Arabic', () => {
  function getLayoutDirections() {
    return new Set(screen.getAllByRole('heading', { hidden: true }).map(getLayoutDirection));
  }

  it('mirrors every mounted screen without a restart', async () => {
    await chooseLanguage('العربية');

    expect(getLayoutDirections()).toEqual(new Set(['rtl']));
  });

  it('mirrors the content of a swipeable row', async () => {
    await chooseLanguage('العربية', { reminders: [buildReminder()] });

    expect(getLayoutDirection(screen.getByRole('checkbox', { hidden: true }))).toBe('rtl');
  });

  it('stops mirroring when English is chosen again', async () => {
    await chooseLanguage('العربية');

    await pressControl('radio', 'English');

    expect(getLayoutDirections()).toEqual(new Set(['ltr']));
  });
});
