import { screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { PHONE_WIDTH, TABLET_WIDTH, renderApp, setWindowWidth } from '../renderApp';
import { getScreenTitle } from './screenQueries';
import { emitSystemEvent, enterText, pressControl, runRowAction } from './userActions';

const reminders = [buildReminder({ text: 'Parcel' })];
const PLACEHOLDER_TITLE = 'No reminder selected';

function getVisiblePanes() {
  return [
    screen.queryByLabelText('Filter') && 'list',
    screen.queryByText(PLACEHOLDER_TITLE) && 'placeholder',
    screen.queryByLabelText('Reminder text') && 'editor',
  ].filter(Boolean);
}

async function openParcel(windowWidth) {
  const app = await renderApp({ reminders, windowWidth });
  await pressControl('button', 'Edit Parcel');
  return app;
}

it.each([
  [767, ['list']],
  [768, ['list', 'placeholder']],
])('shows at %i pt the panes %j', async (windowWidth, expected) => {
  await renderApp({ reminders, windowWidth });

  expect(getVisiblePanes()).toEqual(expected);
});

it.each(['Edit Parcel', 'Write a new one'])(
  'opens the Editor beside the list for "%s"',
  async (label) => {
    await renderApp({ reminders, windowWidth: TABLET_WIDTH });

    await pressControl('button', label);

    expect(getVisiblePanes()).toEqual(['list', 'editor']);
  },
);

it.each([
  ['Save', () => pressControl('button', 'Save')],
  ['Cancel', () => pressControl('button', 'Cancel')],
  ['Delete on its row', () => runRowAction('Parcel', 'delete')],
])('closes the Editor after %s', async (_description, closeEditor) => {
  await openParcel(TABLET_WIDTH);

  await closeEditor();

  expect(getVisiblePanes()).toEqual(['list', 'placeholder']);
});

it('keeps a completion made in the list while the reminder is being edited', async () => {
  await openParcel(TABLET_WIDTH);
  await enterText('Reminder text', 'Big parcel');
  await pressControl('checkbox', 'Parcel');

  await pressControl('button', 'Save');

  expect(screen.getByRole('checkbox', { name: 'Big parcel' })).toBeChecked();
});

describe.each([
  [PHONE_WIDTH, TABLET_WIDTH, ['list', 'editor']],
  [TABLET_WIDTH, PHONE_WIDTH, ['editor']],
])('a rotation from %i pt to %i pt', (startWidth, endWidth, expectedPanes) => {
  async function rotateWithDraftText(text) {
    await openParcel(startWidth);
    await enterText('Reminder text', text);
    await setWindowWidth(endWidth);
  }

  it.each([
    ['an unchanged', 'Parcel'],
    ['a changed', 'Big parcel'],
  ])('moves %s draft to the new layout', async (_description, text) => {
    await rotateWithDraftText(text);

    expect(getVisiblePanes()).toEqual(expectedPanes);
    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue(text);
  });

  it('keeps the draft through a rotation back', async () => {
    await rotateWithDraftText('Big parcel');

    await setWindowWidth(startWidth);

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
  });

  it('saves the draft onto the same reminder', async () => {
    await rotateWithDraftText('Big parcel');

    await pressControl('button', 'Save');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Big parcel');
  });

  it('keeps the question about unsaved changes', async () => {
    const { links } = await openParcel(startWidth);
    await enterText('Reminder text', 'Big parcel');
    await emitSystemEvent(() => links.emitIncomingUrl('jotbell://add?text=Milk'));

    await setWindowWidth(endWidth);

    expect(getScreenTitle()).toBe('Discard your changes?');
  });
});

describe('with Settings over a changed draft', () => {
  async function openSettingsOverDraft() {
    const app = await openParcel(TABLET_WIDTH);
    await enterText('Reminder text', 'Big parcel');
    await pressControl('button', 'Settings');
    return app;
  }

  it('returns to the draft', async () => {
    await openSettingsOverDraft();

    await pressControl('button', 'Back');

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Big parcel');
  });

  it('shows the question that a link raises', async () => {
    const { links } = await openSettingsOverDraft();

    await emitSystemEvent(() => links.emitIncomingUrl('jotbell://add?text=Milk'));

    expect(getScreenTitle()).toBe('Discard your changes?');
  });
});
