import { MINUTE_MS, addDays } from '../../src/domain/calendar';
import { addReminder, setReminderDone } from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { buildReminder } from '../buildReminder';
import { createTestApp, flushPromises, restartTestApp, setLocalTime } from '../createTestApp';
import { editReminder } from '../editReminder';
import { bringToForeground, buildTimedReminder, countCalls } from './notificationSteps';

/** Returns one untimed reminder a day from 9 January. The 50th is on 27 February. */
function buildConsecutiveReminders(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildReminder({ dueDate: addDays('2027-01-09', index) }),
  );
}

describe('the window of 50 notifications', () => {
  it('holds the earliest alerts', async () => {
    const reminders = buildConsecutiveReminders(70);

    const { scheduler } = await createTestApp({ reminders });

    expect(scheduler.getScheduledTimes()).toEqual(
      reminders.slice(0, 50).map(({ dueDate }) => `${dueDate}T09:00`),
    );
  });

  it('is ordered by alert time, not by due date', async () => {
    const reminders = [
      ...Array.from({ length: 50 }, () =>
        buildReminder({ dueDate: '2027-01-20', dueTime: '23:30' }),
      ),
      buildReminder({ dueDate: '2027-01-21', dueTime: '00:00', leadMinutes: 60 }),
    ];

    const { scheduler } = await createTestApp({ reminders });

    expect(scheduler.getScheduledTimes()[0]).toBe('2027-01-20T23:00');
  });

  it('refills after a completion', async () => {
    const reminders = buildConsecutiveReminders(70);
    const { store, scheduler } = await createTestApp({ reminders });

    await store.dispatch(setReminderDone(reminders[0].id, true));
    await flushPromises();

    expect(scheduler.getScheduledTimes().at(49)).toBe('2027-02-28T09:00');
  });

  it('writes at most 3 storage keys for a completion', async () => {
    const reminders = buildConsecutiveReminders(70);
    const { store, storage } = await createTestApp({ reminders });
    storage.writtenKeys.length = 0;

    await store.dispatch(setReminderDone(reminders[0].id, true));
    await flushPromises();

    expect(new Set(storage.writtenKeys.flat()).size).toBeLessThanOrEqual(3);
  });

  it('refills after a delivery', async () => {
    const reminders = buildConsecutiveReminders(70);
    const { scheduler } = await createTestApp({ now: '2027-01-09T08:59', reminders });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(scheduler.getScheduledTimes().at(49)).toBe('2027-02-28T09:00');
  });

  it('drops its latest alert for an earlier one', async () => {
    const { store, scheduler } = await createTestApp({ reminders: buildConsecutiveReminders(70) });

    await store.dispatch(addReminder(buildDraft({ dueDate: '2027-01-08', dueTime: '11:00' })));
    await flushPromises();

    expect(scheduler.getScheduledTimes().slice(49)).toEqual(['2027-02-26T09:00']);
  });
});

describe('with 5,000 dated reminders', () => {
  const reminders = buildConsecutiveReminders(5000);

  it.each([
    ['changes a text', 0, { text: 'Call the roofer' }],
    ['moves an alert within the window', 0, { dueTime: '18:00' }],
    ['moves an alert out of the window', 0, { dueDate: '2030-01-01' }],
    ['moves an alert into the window', 4999, { dueDate: '2027-01-09' }],
  ])('an edit that %s makes at most 4 scheduler calls', async (_description, index, patch) => {
    const app = await createTestApp({ reminders });
    app.scheduler.calls.length = 0;

    await editReminder(app, reminders[index].id, patch);
    await jest.advanceTimersByTimeAsync(5000);

    expect(countCalls(app, 'schedule')).toBe(1);
    expect(app.scheduler.calls.length).toBeLessThanOrEqual(4);
  });
});

describe('on Android', () => {
  const reminder = buildTimedReminder();

  /** Returns an app at 11:05 whose 11:00 notification is pending until 11:30. */
  async function createAppWithLateNotification() {
    const app = await createTestApp({ reminders: [reminder] });
    app.scheduler.requiresRescheduleOnLaunch = true;
    app.scheduler.deliveryDelayMs = 30 * MINUTE_MS;
    setLocalTime('2027-01-08T11:05');
    return app;
  }

  it('a late notification survives a reconciliation', async () => {
    const { scheduler } = await restartTestApp(await createAppWithLateNotification());

    setLocalTime('2027-01-08T11:30');

    expect(scheduler.getDeliveryTimes()).toEqual(['2027-01-08T11:00']);
  });

  it.each([{ text: 'Call the roofer' }, { dueTime: '10:30' }])(
    'a late notification is cancelled by the edit %j',
    async (patch) => {
      const app = await createAppWithLateNotification();

      await editReminder(app, reminder.id, patch);

      expect(app.scheduler.getScheduled()).toEqual([]);
    },
  );

  it('a late notification is cancelled by a completion', async () => {
    const { store, scheduler } = await createAppWithLateNotification();

    await store.dispatch(setReminderDone(reminder.id, true));
    await flushPromises();

    expect(scheduler.getScheduled()).toEqual([]);
  });

  it('a launch recreates each future alarm once', async () => {
    const app = await createTestApp({ reminders: buildConsecutiveReminders(3) });
    app.scheduler.requiresRescheduleOnLaunch = true;

    const restartedApp = await restartTestApp(app);
    await bringToForeground(restartedApp);

    expect(countCalls(restartedApp, 'schedule')).toBe(3);
  });
});
