import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { renderApp } from '../renderApp';
import { getListOutline, getScreenTitle } from './screenQueries';
import { emitSystemEvent, enterText, pressControl } from './userActions';

const reminders = [
  buildReminder({ text: 'Parcel', dueDate: '2027-01-08' }),
  buildReminder({ text: 'Form' }),
];

let app;

beforeEach(async () => {
  app = await renderApp({ reminders, density: 'compact' });
  TextInput.prototype.focus.mockClear();
});

/** Resolves to whether the app took the last of `commands`. */
async function sendCommands(...commands) {
  let isHandled;
  for (const command of commands) {
    isHandled = await emitSystemEvent(() => app.keyCommands.emitCommand(command));
  }
  return isHandled;
}

/** React Native's Jest preset records the calls of `focus`. */
function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

it.each([
  [['selectNext'], 'Parcel'],
  [['selectNext', 'selectNext'], 'Form'],
  [['selectNext', 'selectNext', 'selectNext'], 'Form'],
  [['selectNext', 'selectNext', 'selectPrevious'], 'Parcel'],
  [['selectNext', 'selectPrevious'], 'Parcel'],
  [['selectNext', 'deleteSelected'], 'Form'],
  [['selectNext', 'selectNext', 'deleteSelected'], 'Parcel'],
])('edits the row that %j selects: %s', async (commands, expectedText) => {
  await sendCommands(...commands, 'editSelected');

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue(expectedText);
});

it('selects among the rows that match the filter', async () => {
  await enterText('Filter', 'form');

  await sendCommands('selectNext', 'editSelected');

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Form');
});

it('completes the selected row', async () => {
  await sendCommands('selectNext', 'toggleSelected');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Parcel');
});

it('deletes the selected row', async () => {
  await sendCommands('selectNext', 'deleteSelected');

  expect(getListOutline()).toEqual(['# No date', 'Form']);
});

it('undoes a deletion', async () => {
  await sendCommands('selectNext', 'deleteSelected', 'undo');

  expect(getListOutline()).toEqual(['# Today', 'Parcel', '# No date', 'Form']);
});

it.each([
  ['the filter', () => enterText('Filter', 'form')],
  ['the Editor', () => pressControl('button', 'Edit Form')],
  ['Settings', () => pressControl('button', 'Settings')],
])('does not delete a selected row that %s hides', async (_description, hideRow) => {
  await sendCommands('selectNext');
  await hideRow();

  await sendCommands('deleteSelected');

  expect(readStoredReminders(app.storage)).toEqual(reminders);
});

it.each(['toggleSelected', 'editSelected', 'deleteSelected', 'undo', 'dismiss'])(
  'leaves %s to the platform when it has nothing to act on',
  async (command) => {
    expect(await sendCommands(command)).toBe(false);
  },
);

it('opens Settings', async () => {
  await sendCommands('openSettings');

  expect(getScreenTitle()).toBe('Settings');
});

it.each([
  [['focusFilter'], 'Filter'],
  [['focusQuickAdd'], 'New reminder'],
  [['openSettings', 'focusQuickAdd'], 'New reminder'],
  [['selectNext', 'editSelected', 'focusQuickAdd'], 'New reminder'],
])('focuses after %j the visible field "%s"', async (commands, label) => {
  await sendCommands(...commands);

  expect(getLastFocusedLabel()).toBe(label);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it.each(['dismiss', 'focusQuickAdd'])('keeps a changed draft after %s', async (command) => {
  await pressControl('button', 'Edit Parcel');
  await enterText('Reminder text', 'Big parcel');

  await sendCommands(command);

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
});
