import { expect } from '@playwright/test';
import { MINUTE_MS, addDays, toTimestamp } from '../../src/domain/calendar';
import { buildReminder } from '../../test/buildReminder';
import { test } from './support/test';
import type { TrayApp } from './support/TrayApp';
import { waitUntil } from './support/waitUntil';

const TEXT = 'Call <b>Ann</b> & Bo';
const INITIAL_ALERT_DELAY_MS = 8000;
/** The time that the page gets between storing a notification's id and scheduling it. */
const SCHEDULING_MARGIN_MS = 3000;

function getToday() {
  return toTimestamp(Date.now()).slice(0, 10);
}

/**
 * Launches the app with a reminder that alerts in `delayMs`; a snooze is the only alert time that
 * has seconds. An alert in the past is never scheduled, so a slow launch is repeated with more time.
 */
async function launchWithAlert(app: TrayApp, delayMs: number) {
  const alertTimeMs = Date.now() + delayMs;
  const snoozedUntil = toTimestamp(alertTimeMs);
  app.writeReminders([buildReminder({ text: TEXT, dueDate: '2020-01-01', snoozedUntil })]);
  const process = await app.launch();

  const isTooLate = () => Date.now() > alertTimeMs - SCHEDULING_MARGIN_MS;
  const isScheduled = () => app.readRecords()[0].notificationIds.length > 0;
  await waitUntil('the alert is scheduled', () => isScheduled() || isTooLate());
  if (!isTooLate()) return;
  await process.kill();
  await launchWithAlert(app, 2 * delayMs);
}

test.describe('a notification while the popover is closed', () => {
  test.beforeEach(async ({ app, notificationServer }) => {
    await launchWithAlert(app, INITIAL_ALERT_DELAY_MS);
    await app.closePopover();
    await expect.poll(() => notificationServer.getDisplayedCount()).toBe(1);
  });

  test('has the reminder’s text as its plain-text summary', async ({ notificationServer }) => {
    const summary = await notificationServer.closeNotification();

    expect(summary).toBe(TEXT);
  });

  test('completes the reminder on Done, without opening', async ({ app, notificationServer }) => {
    await notificationServer.pressButton('Done');

    await expect.poll(() => app.readReminders()).toMatchObject([{ done: true }]);
    expect(await app.isOpen()).toBe(false);
  });

  test('moves the alert by 15 minutes on Snooze', async ({ app, notificationServer }) => {
    const pressTimeMs = Date.now();

    await notificationServer.pressButton('Snooze');

    const getAlertTimeMs = () => Date.parse(app.readReminders()[0].snoozedUntil ?? '');
    await expect.poll(getAlertTimeMs).toBeGreaterThan(pressTimeMs + 14 * MINUTE_MS);
    expect(getAlertTimeMs()).toBeLessThan(Date.now() + 16 * MINUTE_MS);
  });

  test('moves the reminder on Tomorrow', async ({ app, notificationServer }) => {
    const pressDate = getToday();

    await notificationServer.pressButton('Tomorrow');

    await expect.poll(() => app.readReminders()[0].dueDate).not.toBe('2020-01-01');
    // The two differ only when midnight passes during the test.
    const expectedDates = [addDays(pressDate, 1), addDays(getToday(), 1)];
    expect(expectedDates).toContain(app.readReminders()[0].dueDate);
  });

  test('opens the Editor on a click on its body', async ({ app, notificationServer, controls }) => {
    await notificationServer.clickBody();

    await app.waitUntilOpen();
    await expect.poll(() => controls.getLabels('heading')).toContain('Edit reminder');
  });

  test('is removed when the reminder is completed in the list', async ({
    app,
    notificationServer,
    controls,
    session,
  }) => {
    await session.pressKeys('ctrl+alt+j');
    await app.waitUntilOpen();

    await controls.clickControl('check box', TEXT);

    await expect.poll(() => notificationServer.getDisplayedCount()).toBe(0);
  });
});
