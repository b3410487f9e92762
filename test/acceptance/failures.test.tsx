import { screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { FakeStorage } from '../fakes/FakeStorage';
import { advanceTime, renderApp } from '../renderApp';
import { getListOutline } from './screenQueries';
import { enterText, pressControl } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel' });
const EMPTY_TITLE = 'Nothing to remember yet';
const READ_FAILED_TITLE = 'Your reminders couldn’t be opened';
const WRITE_FAILED_MESSAGE = 'Your last changes aren’t saved yet';

describe('a slow read', () => {
  const READ_DELAY_MS = 3000;

  beforeEach(async () => {
    const storage = new FakeStorage();
    storage.getAll = () =>
      new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS, storage.values));
    await renderApp({ storage, reminders: [PARCEL] });
  });

  it('does not show the empty state in the meantime', async () => {
    await advanceTime(READ_DELAY_MS - 1);

    expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
  });

  it('ends in the list', async () => {
    await advanceTime(READ_DELAY_MS);

    expect(getListOutline()).toEqual(['# No date', 'Parcel']);
  });
});

describe('a failed read', () => {
  function renderWithFailingRead() {
    const storage = new FakeStorage();
    storage.isReadFailing = true;
    return renderApp({ storage, reminders: [PARCEL] });
  }

  it('shows an error in place of an empty list', async () => {
    await renderWithFailingRead();

    expect(screen.getByText(READ_FAILED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
  });

  it('shows the error again when Retry fails', async () => {
    await renderWithFailingRead();

    await pressControl('button', 'Retry');

    expect(screen.getByText(READ_FAILED_TITLE)).toBeOnTheScreen();
  });

  it('shows the list when Retry succeeds', async () => {
    const { storage } = await renderWithFailingRead();
    storage.isReadFailing = false;

    await pressControl('button', 'Retry');

    expect(getListOutline()).toEqual(['# No date', 'Parcel']);
  });
});

describe('a failed write', () => {
  async function saveWithFailingWrite() {
    const app = await renderApp();
    app.storage.isWriteFailing = true;
    await enterText('New reminder', 'Milk');
    await pressControl('button', 'Add reminder');
    await pressControl('button', 'Save');
    return app;
  }

  it('is shown', async () => {
    await saveWithFailingWrite();

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps the reminder in the list', async () => {
    await saveWithFailingWrite();

    expect(getListOutline()).toEqual(['# No date', 'Milk']);
  });

  it('is still shown when Retry fails', async () => {
    await saveWithFailingWrite();

    await pressControl('button', 'Retry');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  it('is resolved when Retry stores the reminder', async () => {
    const { storage } = await saveWithFailingWrite();
    storage.isWriteFailing = false;

    await pressControl('button', 'Retry');

    expect(readStoredReminders(storage)).toMatchObject([{ text: 'Milk' }]);
    expect(screen.queryByText(WRITE_FAILED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('is shown in Settings for a changed setting', async () => {
    const { storage } = await renderApp();
    await pressControl('button', 'Settings');
    storage.isWriteFailing = true;

    await pressControl('radio', 'Dark');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a corrupt record', () => {
  const MESSAGE = '1 reminder couldn’t be read. It is still on this device.';

  beforeEach(async () => {
    const storage = new FakeStorage([['reminder:corrupt', '{"reminder":']]);
    await renderApp({ storage, reminders: [PARCEL] });
  });

  it('is reported above the other reminders', () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(getListOutline()).toEqual(['# No date', 'Parcel']);
  });

  it('is no longer reported after OK', async () => {
    await pressControl('button', 'OK');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});

it('asks for an update when storage has a newer format', async () => {
  await renderApp({ storage: new FakeStorage([['formatVersion', '2']]) });

  expect(screen.getByText('Update Jotbell')).toBeOnTheScreen();
});

describe('a render error', () => {
  function FailingPicker() {
    throw new Error('FailingPicker always throws.');
  }

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ DateTimePicker: FailingPicker });
    await enterText('New reminder', 'Milk');
    await pressControl('button', 'Add reminder');
    await pressControl('switch', 'Date');
    await pressControl('radio', 'Pick a date');
  });

  afterEach(() => console.error.mockRestore());

  it('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the draft after Retry', async () => {
    await pressControl('button', 'Retry');

    expect(screen.getByLabelText('Reminder text')).toHaveDisplayValue('Milk');
  });
});
