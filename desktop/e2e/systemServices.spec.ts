import { expect } from '@playwright/test';
import { serializeExport } from '../../src/services/importExport/serializeExport';
import { buildReminder } from '../../test/buildReminder';
import { LINUX_HOST_PATH } from '../scripts/buildDesktop';
import { test } from './support/test';

/** A default browser that only writes the URL to a file in its working directory. */
const BROWSER_ENTRY = `[Desktop Entry]
Type=Application
Name=Browser
Exec=sh -c 'echo "$0" > opened-url' %u
`;
const DEFAULT_APPLICATIONS = '[Default Applications]\nx-scheme-handler/https=browser.desktop\n';

test('a link opens in the default browser', async ({ app, controls, session }) => {
  session.writeFile('.local/share/applications/browser.desktop', BROWSER_ENTRY);
  session.writeFile('.config/mimeapps.list', DEFAULT_APPLICATIONS);
  app.writeReminders([buildReminder({ text: 'Pay at example.org' })]);
  await app.launch();

  await controls.clickControl('link', 'example.org');

  await expect.poll(() => session.readFile('opened-url')).toBe('https://example.org\n');
});

test.describe('Settings', () => {
  test.beforeEach(async ({ app, controls, session }) => {
    const backup = serializeExport([buildReminder({ text: '買い物' })], Date.now());
    session.writeFile('backup.json', backup);
    app.writeReminders([buildReminder({ text: 'Café ☕' })]);
    await app.launch();
    await controls.clickControl('button', 'Settings');
  });

  test('Export writes the file named in the save dialog', async ({ app, controls, session }) => {
    await controls.clickControl('button', 'Export');
    await app.waitForFileDialog();
    await controls.waitForControl('table cell', 'backup.json');

    // The dialog selects the suggested name without its extension.
    await session.submitText('export');

    await expect.poll(() => session.readFile('export.json') ?? '').toContain('Café ☕');
  });

  test('Import adds the reminders of the chosen file', async ({ app, controls, session }) => {
    await controls.clickControl('button', 'Import');
    await app.waitForFileDialog();

    await controls.clickControl('table cell', 'backup.json');
    await session.pressKeys('Return');

    await expect.poll(() => app.readReminders().map(({ text }) => text)).toContain('買い物');
  });

  test('Import rejects a file that is not UTF-8', async ({ app, controls, session }) => {
    const backup = serializeExport([buildReminder({ text: 'Crème' })], Date.now());
    session.writeFile('backup.json', Buffer.from(backup, 'latin1'));
    await controls.clickControl('button', 'Import');
    await app.waitForFileDialog();

    await controls.clickControl('table cell', 'backup.json');
    await session.pressKeys('Return');
    await controls.waitForControl('heading', 'This file is not a reminders export');

    expect(app.readReminders().map(({ text }) => text)).toEqual(['Café ☕']);
  });

  test('the popover stays open behind a file dialog', async ({ app, controls }) => {
    await controls.clickControl('button', 'Import');

    await app.waitForFileDialog();
    await controls.waitForControl('button', 'Open');

    expect(await app.isOpen()).toBe(true);
  });

  test('Open at login writes an autostart entry', async ({ controls, session }) => {
    await controls.clickControl('toggle button', 'Open at login');

    await expect
      .poll(() => session.readFile('.config/autostart/app.jotbell.Jotbell.desktop') ?? '')
      .toContain(`"${LINUX_HOST_PATH}" --background`);
  });
});
