import { syncNow } from '../../src/redux/thunks/syncThunks';
import { buildReminder, buildTombstone } from '../buildReminder';
import { createTestApp, readStoredReminders } from '../createTestApp';
import { importFileWith } from './transferSteps';

const EARLIER = '2026-12-31T08:00:00.000Z';
const LATER = '2027-01-02T08:00:00.000Z';
const FUTURE = '2027-06-01T08:00:00.000Z';

const reminder = buildReminder();
const newerVersion = { ...reminder, text: 'Newer', updatedAt: LATER };

it('adds a new id', async () => {
  const app = await createTestApp();

  const { counts } = await importFileWith(app, [reminder]);

  expect(counts).toEqual({ added: 1, updated: 0, skipped: 0 });
  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it('replaces an existing reminder with a newer version', async () => {
  const app = await createTestApp({ reminders: [reminder] });

  const { counts } = await importFileWith(app, [newerVersion]);

  expect(counts).toEqual({ added: 0, updated: 1, skipped: 0 });
  expect(readStoredReminders(app.storage)).toEqual([newerVersion]);
});

it.each([
  ['older', EARLIER],
  ['equal', reminder.updatedAt],
  ['older once its offset is applied', '2027-01-01T12:00:00+09:00'],
])('skips a version whose updatedAt is %s', async (_description, updatedAt) => {
  const app = await createTestApp({ reminders: [reminder] });

  const summary = await importFileWith(app, [{ ...reminder, text: 'Imported', updatedAt }]);

  expect(summary).toEqual({ counts: { added: 0, updated: 0, skipped: 1 }, invalidRecords: [] });
  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it('keeps the reminders that the file lacks', async () => {
  const app = await createTestApp({ reminders: [reminder] });

  await importFileWith(app, []);

  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it.each([
  ['first', [newerVersion, reminder]],
  ['last', [reminder, newerVersion]],
])('takes the newer of two records with one id when it is %s', async (_position, records) => {
  const app = await createTestApp();

  const { counts } = await importFileWith(app, records);

  expect(counts).toEqual({ added: 1, updated: 0, skipped: 1 });
  expect(readStoredReminders(app.storage)).toEqual([newerVersion]);
});

it('deletes nothing for a tombstone in the file', async () => {
  const app = await createTestApp({ reminders: [reminder] });

  await importFileWith(app, [buildTombstone(reminder, LATER)]);

  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

describe('an id that exists only as a tombstone', () => {
  it('counts as added', async () => {
    const app = await createTestApp({ reminders: [buildTombstone(reminder, LATER)] });

    const { counts } = await importFileWith(app, [reminder]);

    expect(counts).toEqual({ added: 1, updated: 0, skipped: 0 });
  });

  it.each([
    [LATER, '2027-01-08T10:00:00.000Z'],
    [FUTURE, '2027-06-01T08:00:00.001Z'],
  ])('deleted at %s gets the updatedAt %s', async (deletedAt, updatedAt) => {
    const app = await createTestApp({ reminders: [buildTombstone(reminder, deletedAt)] });

    await importFileWith(app, [reminder]);

    expect(readStoredReminders(app.storage)).toEqual([{ ...reminder, updatedAt }]);
  });

  it('keeps an imported updatedAt that is ahead of the clock', async () => {
    const app = await createTestApp({ reminders: [buildTombstone(reminder, LATER)] });

    await importFileWith(app, [{ ...reminder, updatedAt: FUTURE }]);

    expect(readStoredReminders(app.storage)).toMatchObject([{ updatedAt: FUTURE }]);
  });

  it('stays restored when only the cloud had the tombstone', async () => {
    const app = await createTestApp({ reminders: [reminder] });
    app.cloudStore.cloud.saveRecord(buildTombstone(reminder, LATER));

    await importFileWith(app, [reminder]);
    await app.store.dispatch(syncNow());

    expect(app.cloudStore.cloud.getRecords()).toMatchObject([{ deleted: false }]);
  });
});

it.each([
  ['offline', (cloudStore) => cloudStore.disconnect()],
  ['signed out', (cloudStore) => (cloudStore.isSignedOut = true)],
  ['the cloud does not answer', (cloudStore) => (cloudStore.latencyMs = 3_600_000)],
])('imports while %s', async (_state, arrangeCloud) => {
  const app = await createTestApp();
  arrangeCloud(app.cloudStore);

  await importFileWith(app, [reminder]);

  expect(readStoredReminders(app.storage)).toEqual([reminder]);
});

it('uploads the imported reminders', async () => {
  const app = await createTestApp();

  await importFileWith(app, [reminder]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.cloudStore.cloud.getRecords()).toEqual([reminder]);
});

it('schedules the alerts of the imported reminders', async () => {
  const app = await createTestApp();

  await importFileWith(app, [buildReminder({ dueDate: '2027-01-09' })]);

  expect(app.scheduler.getScheduledTimes()).toEqual(['2027-01-09T09:00']);
});

it('reports a failed write of the imported reminders', async () => {
  const app = await createTestApp();
  app.storage.isWriteFailing = true;

  await importFileWith(app, [reminder]);

  expect(app.store.getState().storage.hasFailedWrite).toBe(true);
});
