import { expect } from '@playwright/test';
import { buildReminder } from '../../test/buildReminder';
import { BADGE_COLOR } from '../linux/createTrayIconSvg';
import { test } from './support/test';

test('the icon has a badge while a reminder is due', async ({ app }) => {
  app.writeReminders([buildReminder({ dueDate: '2020-01-01' })]);

  await app.launch();

  await expect.poll(() => app.getIconColors()).toContain(BADGE_COLOR);
});

test('Quit in the menu of the icon ends the process', async ({ app, session }) => {
  const process = await app.launch();
  await app.closePopover();
  await app.clickIcon('right');
  await app.waitForMenu();

  await session.pressKeys('End', 'Return');

  await expect.poll(() => process.getExitStatus()).toBe(0);
});

test('a second instance exits in favor of the first', async ({ app }) => {
  const firstProcess = await app.launch();

  const secondProcess = await app.startProcess();

  await expect.poll(() => secondProcess.getExitStatus()).toBe(0);
  expect(firstProcess.getExitStatus()).toBeNull();
});

test.describe('without a tray', () => {
  test.use({ hasTray: false });

  test('starting the app again opens the popover', async ({ app }) => {
    await app.launch();
    await app.closePopover();

    await app.startProcess();

    await expect.poll(() => app.isOpen()).toBe(true);
  });

  test('Ctrl+Q ends the process', async ({ app, session }) => {
    const process = await app.launch();

    await session.pressKeys('ctrl+q');

    await expect.poll(() => process.getExitStatus()).toBe(0);
  });
});
