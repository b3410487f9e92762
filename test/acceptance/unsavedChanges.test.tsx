import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { HandlerList } from '../../src/services/HandlerList';
import { buildReminder } from '../buildReminder';
import { PHONE_WIDTH, TABLET_WIDTH, renderApp } from '../renderApp';
import { findAncestor, getScreenTitle } from './screenQueries';
import { emitSystemEvent, enterText, pressControl } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel' });
const FORM = buildReminder({ text: 'Form', dueDate: '2027-01-09' });
const QUESTION = 'Discard your changes?';

let backHandlers;

beforeEach(() => {
  backHandlers = new HandlerList();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => ({ remove: backHandlers.add(handler) }));
});

/** Android's Back goes to the app's key commands, then to the navigator. */
function pressBack({ keyCommands }) {
  return emitSystemEvent(
    () => keyCommands.emitCommand('dismiss') || backHandlers.callUntilHandled(),
  );
}

/** Sends the event that the native sheet sends for a swipe-down. */
function swipeSheetDown() {
  const field = screen.getByLabelText('Reminder text');
  const sheet = findAncestor(field, ({ props }) => props.onNativeDismissCancelled !== undefined);
  const eventName = sheet.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return emitSystemEvent(() => fireEvent(sheet, eventName, { nativeEvent: { dismissCount: 1 } }));
}

async function tapNotification({ scheduler }) {
  const [notification] = await scheduler.getPending();
  await emitSystemEvent(() => scheduler.fireAction('open', notification));
}

function openAddLink({ links }) {
  return emitSystemEvent(() => links.emitIncomingUrl('jotbell://add?text=Milk'));
}

async function openParcel(windowWidth) {
  const app = await renderApp({ reminders: [PARCEL, FORM], windowWidth });
  await pressControl('button', 'Edit Parcel');
  return app;
}

/** Returns `null` while the Editor is closed. */
function getDraftText() {
  return screen.queryByLabelText('Reminder text', { hidden: true })?.props.value ?? null;
}

describe.each([
  ['a swipe-down', PHONE_WIDTH, swipeSheetDown, null],
  ['Back', PHONE_WIDTH, pressBack, null],
  ['a notification', PHONE_WIDTH, tapNotification, 'Form'],
  ['a link', PHONE_WIDTH, openAddLink, 'Milk'],
  ['Back on a tablet', TABLET_WIDTH, pressBack, null],
  ['another row', TABLET_WIDTH, () => pressControl('button', 'Edit Form'), 'Form'],
  ['the + button', TABLET_WIDTH, () => pressControl('button', 'Add reminder'), ''],
])('%s', (_description, windowWidth, replaceDraft, nextDraftText) => {
  async function replaceChangedDraft() {
    const app = await openParcel(windowWidth);
    await enterText('Reminder text', 'Big parcel');
    await replaceDraft(app);
  }

  it('replaces an unchanged draft without a question', async () => {
    await replaceDraft(await openParcel(windowWidth));

    expect(getDraftText()).toBe(nextDraftText);
  });

  it('keeps a changed draft after Keep editing', async () => {
    await replaceChangedDraft();

    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
  });

  it('replaces a changed draft after Discard', async () => {
    await replaceChangedDraft();

    await pressControl('button', 'Discard');

    expect(getDraftText()).toBe(nextDraftText);
  });
});

it('asks when only the schedule changed', async () => {
  await openParcel(PHONE_WIDTH);
  await pressControl('switch', 'Date');

  await swipeSheetDown();

  expect(getScreenTitle()).toBe(QUESTION);
});

it('asks about text that came from the quick-add field', async () => {
  await renderApp();
  await enterText('New reminder', 'Milk');
  await pressControl('button', 'Add reminder');

  await swipeSheetDown();

  expect(getScreenTitle()).toBe(QUESTION);
});

it('keeps the draft when Back dismisses the question', async () => {
  const app = await openParcel(PHONE_WIDTH);
  await enterText('Reminder text', 'Big parcel');
  await pressBack(app);

  await pressBack(app);

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
});

it('keeps the draft without a question when its own row is pressed', async () => {
  await openParcel(TABLET_WIDTH);
  await enterText('Reminder text', 'Big parcel');

  await pressControl('button', 'Edit Parcel');

  expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
});

it('opens the same reminder again after a swipe-down', async () => {
  await openParcel(PHONE_WIDTH);
  await swipeSheetDown();

  await pressControl('button', 'Edit Parcel');

  expect(getScreenTitle()).toBe('Edit reminder');
});
