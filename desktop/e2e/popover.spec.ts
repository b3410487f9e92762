import { expect } from '@playwright/test';
import { test } from './support/test';
import { waitUntil } from './support/waitUntil';

test.describe('a closed popover', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.closePopover();
  });

  test('opens on a click on the icon', async ({ app }) => {
    await app.clickIcon();

    const bounds = await app.waitUntilOpen();
    await expect.poll(() => app.isListPainted(bounds)).toBe(true);
  });

  test('opens on the global shortcut', async ({ app, session }) => {
    await session.pressKeys('ctrl+alt+j');

    await expect.poll(() => app.isOpen()).toBe(true);
  });

  test('takes a reminder from the first key after it opens', async ({ app, controls, session }) => {
    await app.clickIcon();
    await app.waitUntilOpen();

    await session.submitText('Buy milk');

    await controls.waitForFocus('Reminder text');
    await session.pressKeys('Return');
    await expect.poll(() => app.readReminders()).toMatchObject([{ text: 'Buy milk' }]);
  });
});

test.describe('an open popover', () => {
  test.beforeEach(async ({ app, controls }) => {
    await app.launch();
    await controls.waitForFocus('New reminder');
  });

  test('closes on a click on the icon', async ({ app }) => {
    await app.clickIcon();

    await expect.poll(() => app.isOpen()).toBe(false);
  });

  test('closes when another window takes the focus', async ({ app, session }) => {
    await session.startProgram('xmessage', ['-center', 'Another app']);
    const { bounds } = await session.waitForWindow('xmessage');

    await session.clickCenter(bounds);

    await expect.poll(() => app.isOpen()).toBe(false);
  });

  test('closes on a click on the desktop', async ({ app, session }) => {
    await session.clickCenter({ x: 600, y: 700, width: 0, height: 0 });

    await expect.poll(() => app.isOpen()).toBe(false);
  });

  test('keeps the draft when Escape closes it', async ({ app, controls, session }) => {
    await session.submitText('Buy');
    await controls.waitForFocus('Reminder text');
    await session.typeText(' oat');

    await app.closePopover();

    await app.clickIcon();
    await app.waitUntilOpen();
    await session.submitText(' milk');
    await expect.poll(() => app.readReminders()).toMatchObject([{ text: 'Buy oat milk' }]);
  });

  test('focuses the quick-add field on the global shortcut', async ({ controls, session }) => {
    await session.pressKeys('ctrl+comma');
    await controls.waitForControl('heading', 'Settings');

    await session.pressKeys('ctrl+alt+j');

    await expect.poll(() => controls.getFocusedLabel()).toBe('New reminder');
  });

  test('logs no page error or policy violation on the way to the calendar', async ({
    app,
    controls,
    session,
  }) => {
    await session.submitText('Buy milk');
    await controls.clickControl('toggle button', 'Date');
    await controls.clickControl('radio button', 'Pick a date');
    await waitUntil('the calendar is open', async () => (await controls.getLabels('table'))[0]);

    expect(app.getOutput()).not.toContain('Page:');
  });
});
