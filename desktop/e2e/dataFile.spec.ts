import fs from 'node:fs';
import { expect } from '@playwright/test';
import { test } from './support/test';
import { DATA_FILE_PATH } from './support/TrayApp';
import { waitUntil } from './support/waitUntil';

test('a typed reminder survives a kill', async ({ app, controls, session }) => {
  const process = await app.launch();
  await controls.waitForFocus('New reminder');
  await session.submitText('Ask "Ann" about </script>');
  await controls.waitForFocus('Reminder text');
  await session.pressKeys('Return');
  await waitUntil('the reminder is stored', () => app.readReminders().length === 1);

  await process.kill();
  await app.launch();

  await expect.poll(() => controls.getLabels('check box')).toEqual(['Ask "Ann" about </script>']);
});

test('only the user can access the data file', async ({ app, session }) => {
  await app.launch();
  await waitUntil('the data file exists', () => session.readFile(DATA_FILE_PATH));

  const { mode } = fs.statSync(session.resolvePath(DATA_FILE_PATH));

  expect(mode & 0o777).toBe(0o600);
});

test('a corrupt data file is left as it is', async ({ app, controls, session }) => {
  session.writeFile(DATA_FILE_PATH, '{"settings":');

  await app.launch();
  await controls.waitForControl('button', 'Retry');

  expect(session.readFile(DATA_FILE_PATH)).toBe('{"settings":');
});

test('a corrupt data file is reported in the log', async ({ app, session }) => {
  session.writeFile(DATA_FILE_PATH, '{"settings":');

  await app.launch();

  await expect.poll(() => app.getOutput()).toContain('Page: Reading storage failed.');
});
