import { addDays } from '../../src/domain/calendar';
import { buildReminder } from '../buildReminder';
import { createTestApp } from '../createTestApp';
import { countCalls } from '../notifications/notificationSteps';
import { importFileWith } from './transferSteps';

const RECORD_COUNT = 3000;

/** Latest first, so that each batch holds earlier alerts than the one before. */
const records = Array.from({ length: RECORD_COUNT }, (_, index) =>
  buildReminder({ dueDate: addDays('2027-01-08', RECORD_COUNT - index) }),
);

it('adds the records of every batch', async () => {
  const app = await createTestApp();

  await importFileWith(app, records);

  expect(app.store.getState().reminders.open).toHaveLength(RECORD_COUNT);
});

it('reports progress from 0 to 1', async () => {
  const app = await createTestApp();
  const fractions = new Set();
  app.store.subscribe(() => {
    const { transfer } = app.store.getState();
    if (transfer?.status === 'importing') fractions.add(transfer.progress);
  });

  await importFileWith(app, records);

  expect([...fractions]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('yields to the event loop before it ends', async () => {
  const app = await createTestApp();
  let statusInTimer;
  setTimeout(() => (statusInTimer = app.store.getState().transfer?.status), 0);

  await importFileWith(app, records);

  expect(statusInTimer).toBe('importing');
});

it('schedules only the final 50 alerts', async () => {
  const app = await createTestApp();

  await importFileWith(app, records);

  expect(countCalls(app, 'schedule')).toBe(50);
});

it('counts the index of an invalid record from the start of the file', async () => {
  const { invalidRecords } = await importFileWith(await createTestApp(), [...records, null]);

  expect(invalidRecords).toEqual([{ index: RECORD_COUNT, field: null }]);
});

it('counts an id that two batches share as added once', async () => {
  const duplicate = { ...records[0], updatedAt: '2027-01-02T08:00:00.000Z' };

  const { counts } = await importFileWith(await createTestApp(), [...records, duplicate]);

  expect(counts).toEqual({ added: RECORD_COUNT, updated: 0, skipped: 1 });
});
