import { buildReminder } from '../buildReminder';
import { createTestApp, readStoredReminders } from '../createTestApp';
import { buildExportText, importFileWith, importText, runImport } from './transferSteps';

const reminder = buildReminder({
  id: 'abcdef01-2345-4678-9abc-def012345678',
  text: 'Café 予約 🎉',
  dueDate: '2027-01-09',
  dueTime: '09:30',
});
const rule = { frequency: 'daily', startDate: '2027-01-09', dueTime: '09:30', leadMinutes: 0 };
const cleanText = buildExportText([reminder]);

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

function escapeNonAscii(text: string) {
  return text.replace(
    /[^\n -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

it.each([
  ['a byte order mark', `\ufeff${cleanText}`],
  ['CRLF line ends', `${cleanText}\n`.replaceAll('\n', '\r\n')],
  ['no white space', JSON.stringify(JSON.parse(cleanText))],
  ['escaped non-ASCII characters', escapeNonAscii(cleanText)],
  ['its keys reversed', JSON.stringify(reverseKeys(JSON.parse(cleanText)))],
  ['the keys of a record reversed', buildExportText([reverseKeys(reminder)])],
  ['an unknown key', buildExportText([reminder], { device: 'Tablet' })],
  ['no exportedAt', buildExportText([reminder], { exportedAt: undefined })],
])('imports a file with %s like the clean file', async (_description, text) => {
  const app = await createTestApp();

  await importText(app, text);

  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it.each([
  { priority: 'high', notificationIds: ['1'] },
  { completedAt: undefined, deletedAt: undefined, deleted: undefined },
  { snoozedUntil: null, recurrenceRule: null },
  { id: reminder.id.toUpperCase() },
  { text: ` ${reminder.text}\n` },
  { dueTime: '9:30' },
  { dueTime: '09:30:00' },
  { updatedAt: '2027-01-01T08:00:00Z' },
  { updatedAt: '2027-01-01T08:00Z' },
  { updatedAt: '2027-01-01T08:00:00.0000000Z' },
  { updatedAt: '2027-01-01T13:30:00.000+05:30' },
  { updatedAt: '2026-12-31T23:00:00-0900' },
  { updatedAt: '2027-01-01 08:00:00.000Z' },
  { createdAt: '2027-01-01 09:00:00+01' },
])('imports a record with %p like the clean record', async (fields) => {
  const app = await createTestApp();

  await importFileWith(app, [{ ...reminder, ...fields }]);

  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it.each([
  [
    { dueDate: undefined, dueTime: undefined },
    { dueDate: null, dueTime: null },
  ],
  [{ completedAt: '2027-01-08T11:00:00.5+01:00' }, { completedAt: '2027-01-08T10:00:00.500Z' }],
  [{ snoozedUntil: '2027-01-09T10:00:00Z' }, { snoozedUntil: '2027-01-09T10:00:00.000Z' }],
  [{ recurrenceRule: { ...rule, dueTime: '9:30', count: 3 } }, { recurrenceRule: rule }],
])('stores %p as %p', async (fields, expectedFields) => {
  const app = await createTestApp();

  await importFileWith(app, [{ ...reminder, ...fields }]);

  expect(readStoredReminders(app.storage)).toEqual([{ ...reminder, ...expectedFields }]);
});

describe('an invalid record', () => {
  it.each([
    ['id', 'reminder-1'],
    ['text', '  '],
    ['text', undefined],
    ['dueDate', '2027-02-30'],
    ['dueDate', '03/04/2027'],
    ['dueDate', '2027-01-09T23:00:00Z'],
    ['dueTime', '24:00:00'],
    ['dueTime', '9:30 PM'],
    ['dueTime', '09:30:45'],
    ['leadMinutes', 20],
    ['done', 'false'],
    ['createdAt', 1_798_790_400_000],
    ['updatedAt', '2027-01-01T08:00:00'],
    ['updatedAt', '2027-02-30T08:00:00Z'],
    ['updatedAt', '2027-01-01T24:00:00Z'],
    ['updatedAt', '2027-01-01T08:00:00+25:00'],
    ['deleted', true],
    ['snoozedUntil', 'later'],
    ['recurrenceRule', 'daily'],
  ])('is listed with the field %s for the value %p', async (field, value) => {
    const records = [{ ...reminder, [field]: value }];

    const { invalidRecords } = await importFileWith(await createTestApp(), records);

    expect(invalidRecords).toEqual([{ index: 0, field }]);
  });

  it.each([[null], [7], ['Call the plumber'], [[]]])(
    'is listed without a field when it is %p',
    async (record) => {
      const { invalidRecords } = await importFileWith(await createTestApp(), [record]);

      expect(invalidRecords).toEqual([{ index: 0, field: null }]);
    },
  );

  it('does not stop the valid ones', async () => {
    const app = await createTestApp();

    await importFileWith(app, [buildReminder({ text: '' }), reminder]);

    expect(readStoredReminders(app.storage)).toEqual([reminder]);
  });

  it('is counted but not listed after the tenth', async () => {
    const summary = await importFileWith(await createTestApp(), Array(12).fill({}));

    expect(summary.counts.skipped).toBe(12);
    expect(summary.invalidRecords.at(-1)).toEqual({ index: 9, field: 'id' });
  });
});

describe('a rejected file', () => {
  const REJECTED_FILES = [
    ['an empty file', 'invalidJson', ''],
    ['a truncated export', 'invalidJson', cleanText.slice(0, -2)],
    ['a bare array', 'wrongFormat', JSON.stringify([reminder])],
    ['null', 'wrongFormat', 'null'],
    ['another format', 'wrongFormat', buildExportText([reminder], { format: 'tasks' })],
    ['reminders that are not an array', 'wrongFormat', buildExportText({ 0: reminder })],
    ['version 2', 'wrongVersion', buildExportText([reminder], { version: 2 })],
    ['no version', 'wrongVersion', buildExportText([reminder], { version: undefined })],
  ];

  it.each(REJECTED_FILES)('%s has the cause %s', async (_description, cause, text) => {
    const transfer = await importText(await createTestApp(), text);

    expect(transfer).toEqual({ status: 'rejected', cause });
  });

  it.each(REJECTED_FILES)('%s changes nothing', async (_description, _cause, text) => {
    const app = await createTestApp({ reminders: [buildReminder()] });
    const expectedValues = new Map(app.storage.values);

    await importText(app, text);

    expect(app.storage.values).toEqual(expectedValues);
  });

  it.each(['latin1', 'utf16le'])(
    'an export in %s has the cause invalidEncoding',
    async (encoding) => {
      const app = await createTestApp();
      app.fileTransfer.setPickedBytes(Buffer.from(cleanText, encoding));

      expect(await runImport(app)).toEqual({ status: 'rejected', cause: 'invalidEncoding' });
    },
  );
});

describe('the size limit', () => {
  it('refuses a file over 50 MB without reading it', async () => {
    const app = await createTestApp();
    const readText = jest.fn();
    app.fileTransfer.pickedFile = { sizeBytes: 50_000_001, readText };

    expect(await runImport(app)).toEqual({ status: 'rejected', cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 50 MB', async () => {
    const app = await createTestApp();
    app.fileTransfer.pickedFile = { sizeBytes: 50_000_000, readText: async () => cleanText };

    expect(await runImport(app)).toMatchObject({ status: 'imported' });
  });
});
