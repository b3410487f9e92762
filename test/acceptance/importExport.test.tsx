import { screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { buildExportText } from '../importExport/transferSteps';
import { createSecondDevice } from '../notifications/notificationSteps';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { getListOutline } from './screenQueries';
import { emitSystemEvent, pressControl, runRowAction } from './userActions';

const REJECTION_TITLE = 'This file is not a reminders export';
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('button', 'Settings');
  return app;
}

async function importFile({ fileTransfer }, text: string) {
  fileTransfer.setPickedText(text);
  await pressControl('button', 'Import');
}

it('check 6: exports a reminder that the list hides the day after its completion', async () => {
  const app = await renderApp({ reminders: [buildReminder({ text: 'Parcel' })] });
  await pressControl('checkbox', 'Parcel');

  const { fileTransfer } = await restartApp(app, { now: '2027-01-09T10:00' });
  const outline = getListOutline();
  await pressControl('button', 'Settings');
  await pressControl('button', 'Export');

  expect(outline).toEqual([]);
  expect(JSON.parse(fileTransfer.exportedFiles[0].contents).reminders).toMatchObject([
    { text: 'Parcel', done: true },
  ]);
});

describe('after an export, deleting everything and an import', () => {
  const reminders = [
    buildReminder({ text: 'Dentist', dueDate: '2027-01-08', dueTime: '18:30', leadMinutes: 15 }),
    buildReminder({ text: 'Parcel', dueDate: '2027-01-09' }),
    buildReminder({ text: 'Form' }),
  ];

  /** Waits `syncDelayMs` after the deletions and after the import. */
  async function restoreFromExport(app, syncDelayMs = 0) {
    await pressControl('button', 'Settings');
    await pressControl('button', 'Export');
    await pressControl('button', 'Back');
    for (const { text } of reminders) await runRowAction(text, 'delete');
    await advanceTime(syncDelayMs);
    await pressControl('button', 'Settings');
    await importFile(app, app.fileTransfer.exportedFiles[0].contents);
    await advanceTime(syncDelayMs);
  }

  it('check 11: the summary reads "3 added"', async () => {
    await restoreFromExport(await renderApp({ reminders }));

    expect(screen.getByText('3 added')).toBeOnTheScreen();
  });

  it('check 11: the list matches the original', async () => {
    const app = await renderApp({ reminders });
    const originalOutline = getListOutline();

    await restoreFromExport(app);
    await pressControl('button', 'OK');
    await pressControl('button', 'Back');

    expect(getListOutline()).toEqual(originalOutline);
  });

  it('check 11: two syncing devices both keep the restored reminders', async () => {
    const phone = await renderApp({ reminders });
    const tablet = await emitSystemEvent(() => createSecondDevice(phone));

    await restoreFromExport(phone, 60_000);

    const updatedAt = '2027-01-08T10:01:00.000Z';
    const expectedReminders = reminders.map((reminder) => ({ ...reminder, updatedAt }));
    expect(phone.store.getState().reminders.open).toEqual(expectedReminders);
    expect(tablet.store.getState().reminders.open).toEqual(expectedReminders);
  });
});

it('check 12: rejects a random JSON file without a change to the data', async () => {
  const reminders = [buildReminder()];
  const app = await renderSettings({ reminders });

  await importFile(app, '{"name": "weather", "values": [3, 5, 8]}');

  expect(screen.getByText(REJECTION_TITLE)).toBeOnTheScreen();
  expect(readStoredReminders(app.storage)).toEqual(reminders);
});

describe('the summary', () => {
  it('joins the three counts', async () => {
    const existing = buildReminder();
    const app = await renderSettings({ reminders: [existing] });
    const updated = { ...existing, updatedAt: '2027-01-02T08:00:00.000Z' };

    await importFile(app, buildExportText([buildReminder(), buildReminder(), updated, null]));

    expect(screen.getByText('2 added, 1 updated, 1 skipped')).toBeOnTheScreen();
  });

  it.each([
    ['Record 2: invalid dueDate', buildReminder({ dueDate: '2027-02-30' })],
    ['Record 2: not a reminder', null],
  ])('lists %j', async (expectedText, record) => {
    await importFile(await renderSettings(), buildExportText([buildReminder(), record]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when the file has no reminders', async () => {
    await importFile(await renderSettings(), buildExportText([]));

    expect(screen.getByText('The file has no reminders')).toBeOnTheScreen();
  });
});

describe('the rejection dialog', () => {
  it.each([
    [/valid JSON/, '{"format": '],
    [/exported from Jotbell/, '[]'],
    [/Its version/, buildExportText([], { version: 2 })],
  ])('names the cause %p', async (expectedCause, text) => {
    await importFile(await renderSettings(), text);

    expect(screen.getByLabelText(REJECTION_TITLE)).toHaveTextContent(expectedCause);
  });

  it('names the encoding for a photo', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.setPickedBytes(JPEG_SIGNATURE);

    await pressControl('button', 'Import');

    expect(screen.getByLabelText(REJECTION_TITLE)).toHaveTextContent(/UTF-8/);
  });

  it('names the size limit', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.pickedFile = { sizeBytes: 60_000_000, readText: jest.fn() };

    await pressControl('button', 'Import');

    expect(screen.getByText('It is larger than 50 MB.')).toBeOnTheScreen();
  });

  it('reports a file that the picker could not open', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.isPickFailing = true;

    await pressControl('button', 'Import');

    expect(screen.getByText('This file couldn’t be opened')).toBeOnTheScreen();
  });

  it('closes on OK', async () => {
    await importFile(await renderSettings(), '[]');

    await pressControl('button', 'OK');

    expect(screen.queryByText(REJECTION_TITLE)).toBeNull();
  });
});

it('shows a progress bar while an import runs', async () => {
  const app = await renderSettings();
  app.cloudStore.latencyMs = 1000;

  await importFile(app, buildExportText([buildReminder()]));

  expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
});

it('shows no dialog when the picker is cancelled', async () => {
  const { fileTransfer } = await renderSettings();
  fileTransfer.pickedFile = null;

  await pressControl('button', 'Import');

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

it('shows no dialog when the share sheet closes', async () => {
  await renderSettings();

  await pressControl('button', 'Export');

  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

it('reports an export that could not be saved', async () => {
  const { fileTransfer } = await renderSettings();
  fileTransfer.isExportFailing = true;

  await pressControl('button', 'Export');

  expect(screen.getByText('The export couldn’t be saved')).toBeOnTheScreen();
});
