import { buildReminder, buildTombstone } from '../buildReminder';
import { createTestApp } from '../createTestApp';
import { exportText } from './transferSteps';

async function getExportedReminders(reminders) {
  return JSON.parse(await exportText(await createTestApp({ reminders }))).reminders;
}

it('writes the header of a version 1 export', async () => {
  const text = await exportText(await createTestApp());

  expect(JSON.parse(text)).toEqual({
    format: 'reminders-export',
    version: 1,
    exportedAt: '2027-01-08T10:00:00.000Z',
    reminders: [],
  });
});

it('names the file after the local date', async () => {
  const app = await createTestApp({ now: '2027-03-01T00:30', timeZone: 'Asia/Tokyo' });

  await exportText(app);

  expect(app.fileTransfer.exportedFiles[0].fileName).toBe('jotbell-2027-03-01.json');
});

it('leaves out the notificationIds of a scheduled reminder', async () => {
  const reminders = [buildReminder({ dueDate: '2027-01-09' })];

  expect(await getExportedReminders(reminders)).toEqual(reminders);
});

it('leaves out tombstones', async () => {
  const tombstone = buildTombstone(buildReminder());

  expect(await getExportedReminders([tombstone])).toEqual([]);
});

it('includes a reminder completed long ago', async () => {
  const reminders = [buildReminder({ done: true, completedAt: '2025-05-01T08:00:00.000Z' })];

  expect(await getExportedReminders(reminders)).toEqual(reminders);
});

it('includes the fields of a later version', async () => {
  const reminders = [{ ...buildReminder(), priority: 'high' }];

  expect(await getExportedReminders(reminders)).toEqual(reminders);
});
