import { exportReminders, importReminders } from '../../src/redux/thunks/transferThunks';
import { flushPromises } from '../createTestApp';
import type { TestApp } from '../createTestApp';

export function buildExportText(reminders: unknown, overrides = {}): string {
  const file = {
    format: 'reminders-export',
    version: 1,
    exportedAt: '2027-01-08T09:00:00.000Z',
    reminders,
    ...overrides,
  };
  return JSON.stringify(file, null, 2);
}

export async function exportText({ store, fileTransfer }: TestApp): Promise<string> {
  await store.dispatch(exportReminders());
  return fileTransfer.exportedFiles.at(-1).contents;
}

/** Imports `fileTransfer.pickedFile`, and returns the outcome that Settings shows. */
export async function runImport({ store }: TestApp) {
  const completion = store.dispatch(importReminders());
  await flushPromises();
  // An import waits on timers, for the sync and between its batches.
  while (store.getState().transfer?.status === 'importing') {
    await jest.advanceTimersToNextTimerAsync();
  }
  await completion;
  return store.getState().transfer;
}

export function importText(app: TestApp, text: string) {
  app.fileTransfer.setPickedText(text);
  return runImport(app);
}

/** Imports a file that holds `records`, and returns the summary. */
export async function importFileWith(app: TestApp, records: unknown[]) {
  const transfer = await importText(app, buildExportText(records));
  if (transfer?.status !== 'imported') throw new Error(`status is ${transfer?.status}.`);
  return transfer.summary;
}
