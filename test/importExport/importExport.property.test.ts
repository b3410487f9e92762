import fc from 'fast-check';
import { FREQUENCIES, LEAD_MINUTES } from '../../src/domain/reminder';
import { buildReminder } from '../buildReminder';
import { createTestApp, readStoredReminders } from '../createTestApp';
import { buildExportText, exportText, importFileWith, importText } from './transferSteps';

const PARAMETERS = { seed: 20270108, numRuns: 100 };

const timestampArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const dateArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
const timeArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(11, 16));

/** Characters that JSON escapes or that a decoder treats specially. */
const specialCharacterArbitrary = fc.constantFrom(...'"\\\n\0\u2028\ufeff\ufffd\ud83c');
const textArbitrary = fc
  .array(fc.oneof(fc.string({ unit: 'binary' }), specialCharacterArbitrary))
  .map((parts) => parts.join('').trim())
  .filter((text) => text !== '');

const alertArbitraries = {
  dueTime: fc.option(timeArbitrary),
  leadMinutes: fc.constantFrom(...LEAD_MINUTES),
};
const ruleArbitrary = fc.record({
  frequency: fc.constantFrom(...FREQUENCIES),
  startDate: dateArbitrary,
  ...alertArbitraries,
});
const scheduleArbitrary = fc.record(
  {
    dueDate: dateArbitrary,
    ...alertArbitraries,
    snoozedUntil: timestampArbitrary,
    recurrenceRule: ruleArbitrary,
  },
  { requiredKeys: ['dueDate'] },
);
const reminderArbitrary = fc
  .record({
    id: fc.uuid(),
    text: textArbitrary,
    schedule: fc.option(scheduleArbitrary),
    completedAt: fc.option(timestampArbitrary, { freq: 2 }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ schedule, ...fields }) =>
    buildReminder({ ...fields, ...schedule, done: fields.completedAt !== null }),
  );
const remindersArbitrary = fc.uniqueArray(reminderArbitrary, { selector: ({ id }) => id });

const truncatedExportArbitrary = remindersArbitrary
  .map((reminders) => buildExportText(reminders))
  .chain((text) => fc.nat(text.length - 1).map((length) => text.slice(0, length)));

it('returns the same reminders after a round trip through a UTF-8 file', async () => {
  const property = fc.asyncProperty(remindersArbitrary, async (reminders) => {
    jest.clearAllTimers();
    const text = await exportText(await createTestApp({ reminders }));
    const app = await createTestApp();

    await importText(app, Buffer.from(text).toString());

    expect(new Set(readStoredReminders(app.storage))).toEqual(new Set(reminders));
  });

  await fc.assert(property, PARAMETERS);
});

it.each([
  ['arbitrary JSON', fc.json()],
  ['arbitrary text', fc.string({ unit: 'binary' })],
  ['a truncated export', truncatedExportArbitrary],
])('rejects %s without an exception or a change', async (_description, textsArbitrary) => {
  const app = await createTestApp({ reminders: [buildReminder()] });
  const expectedValues = new Map(app.storage.values);

  const property = fc.asyncProperty(textsArbitrary, async (text) => {
    const transfer = await importText(app, text);

    expect(transfer?.status).toBe('rejected');
    // The import logs any exception that it catches.
    expect(app.logger.warnings).toEqual([]);
    expect(app.storage.values).toEqual(expectedValues);
  });

  await fc.assert(property, PARAMETERS);
});

it('adds only records that the next launch can read, whatever one field holds', async () => {
  const fields = [...Object.keys(buildReminder()), 'snoozedUntil', 'recurrenceRule'];
  const valueArbitrary = fc.oneof(fc.jsonValue(), dateArbitrary, timeArbitrary, ruleArbitrary);
  const recordArbitrary = fc
    .tuple(reminderArbitrary, fc.constantFrom(...fields), valueArbitrary)
    .map(([reminder, field, value]) => ({ ...reminder, [field]: value }));

  const property = fc.asyncProperty(fc.array(recordArbitrary), async (records) => {
    jest.clearAllTimers();
    const app = await createTestApp();

    const { counts } = await importFileWith(app, records);

    expect(readStoredReminders(app.storage)).toHaveLength(counts.added);
  });

  await fc.assert(property, PARAMETERS);
});
