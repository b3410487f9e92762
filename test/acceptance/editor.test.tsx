import { screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { advanceTime, renderApp } from '../renderApp';
import { getListOutline, getScreenTitle } from './screenQueries';
import { enterText, pressControl, pressReturn } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel' });

describe('Return in the quick-add field', () => {
  async function submitQuickAdd(reminders = []) {
    await renderApp({ reminders });
    await enterText('New reminder', 'Call plumber');
    await pressReturn('New reminder');
  }

  it('opens the Editor with the text filled in', async () => {
    await submitQuickAdd();

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Call plumber');
  });

  it('focuses the text in the Editor', async () => {
    await submitQuickAdd();

    expect(screen.getByLabelText('Reminder text')).toHaveProp('autoFocus', true);
  });

  it('saves with a second Return', async () => {
    await submitQuickAdd();

    await pressReturn('Reminder text');

    expect(getListOutline()).toEqual(['# No date', 'Call plumber']);
  });

  it('leaves the field empty for the next reminder', async () => {
    await submitQuickAdd();

    await pressReturn('Reminder text');

    expect(screen.getByLabelText('New reminder')).toHaveDisplayValue('');
  });

  it('scrolls a long list to the saved row', async () => {
    await submitQuickAdd(Array.from({ length: 40 }, () => buildReminder({ text: 'Earlier' })));

    await pressReturn('Reminder text');
    await advanceTime(1000);

    expect(await screen.findByRole('checkbox', { name: 'Call plumber' })).toBeOnTheScreen();
  });
});

describe('the text of a new reminder', () => {
  async function openEditorWithText(text) {
    const app = await renderApp();
    await pressControl('button', 'Add reminder');
    await enterText('Reminder text', text);
    return app;
  }

  describe.each([
    ['is blank', '  '],
    ['has 1,001 code points', '🙂'.repeat(1001)],
  ])('when it %s', (_description, text) => {
    it('disables Save', async () => {
      await openEditorWithText(text);

      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    it('stays in the Editor, uncut, after Return', async () => {
      await openEditorWithText(text);

      await pressReturn('Reminder text');

      expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue(text);
    });
  });

  it('gets a counter when it is too long', async () => {
    await openEditorWithText('🙂'.repeat(1001));

    expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  });

  it('is saved whole at 1,000 code points', async () => {
    const text = '🙂'.repeat(1000);
    const { storage } = await openEditorWithText(` ${text} `);

    await pressControl('button', 'Save');

    expect(readStoredReminders(storage)).toMatchObject([{ text }]);
  });
});

it('offers no Delete for a new reminder', async () => {
  await renderApp();

  await pressControl('button', 'Add reminder');

  expect(getScreenTitle()).toBe('New reminder');
  expect(screen.queryByRole('button', { name: 'Delete reminder' })).not.toBeOnTheScreen();
});

describe('an existing reminder with a changed text', () => {
  beforeEach(async () => {
    await renderApp({ reminders: [PARCEL] });
    await pressControl('button', 'Edit Parcel');
    await enterText('Reminder text', 'Big parcel');
  });

  it('is replaced in the list by Save', async () => {
    await pressControl('button', 'Save');

    expect(getListOutline()).toEqual(['# No date', 'Big parcel']);
  });

  it('is left as it was by Cancel, without a question', async () => {
    await pressControl('button', 'Cancel');

    expect(getListOutline()).toEqual(['# No date', 'Parcel']);
  });

  it('reopens with its stored text after Cancel', async () => {
    await pressControl('button', 'Cancel');

    await pressControl('button', 'Edit Parcel');

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Parcel');
  });

  it('is removed from the list by Delete', async () => {
    await pressControl('button', 'Delete reminder');

    expect(screen.getByText('Nothing to remember yet')).toBeOnTheScreen();
  });

  it('comes back with the Undo of that Delete', async () => {
    await pressControl('button', 'Delete reminder');

    await pressControl('button', 'Undo');

    expect(getListOutline()).toEqual(['# No date', 'Parcel']);
  });
});
