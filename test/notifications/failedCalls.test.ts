import { MINUTE_MS } from '../../src/domain/calendar';
import { setReminderDone } from '../../src/redux/thunks/reminderThunks';
import {
  createTestApp,
  flushPromises,
  launchTestApp,
  relaunchTestApp,
  restartTestApp,
} from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  bringToForeground,
  buildTimedReminder,
  countCalls,
  createAlertedApp,
} from './notificationSteps';

const reminders = ['11:00', '12:00', '13:00'].map((dueTime) => buildTimedReminder({ dueTime }));

function failCalls({ scheduler }, methodName) {
  scheduler.shouldFail = (call) => call.methodName === methodName;
}

/** Ends the failures and waits for the reconciliation of the next minute. */
async function recoverScheduler({ scheduler }) {
  scheduler.shouldFail = () => false;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

describe('a failed schedule call', () => {
  async function createAppWithFailedCall() {
    const app = launchTestApp({ reminders });
    app.scheduler.shouldFail = ({ notification }) => notification?.reminderId === reminders[0].id;
    await flushPromises();
    return app;
  }

  it('does not stop the others', async () => {
    const { scheduler } = await createAppWithFailedCall();

    expect(scheduler.getScheduledTimes()).toEqual(['2027-01-08T12:00', '2027-01-08T13:00']);
  });

  it('is logged', async () => {
    const { logger } = await createAppWithFailedCall();

    expect(logger.warnings[0].message).toContain(reminders[0].id);
  });

  it('is repeated by the next reconciliation', async () => {
    const app = await createAppWithFailedCall();

    await recoverScheduler(app);

    expect(app.scheduler.getScheduled()).toHaveLength(3);
  });

  it('is repeated for an alarm that Android still lists as pending', async () => {
    const app = await createTestApp({ reminders: [buildTimedReminder()] });
    app.scheduler.requiresRescheduleOnLaunch = true;
    const restartedApp = relaunchTestApp(app);
    failCalls(restartedApp, 'schedule');
    await flushPromises();
    restartedApp.scheduler.calls.length = 0;

    await recoverScheduler(restartedApp);

    expect(countCalls(restartedApp, 'schedule')).toBe(1);
  });
});

describe('a failed cancel call', () => {
  it('does not stop the new alert of an edit', async () => {
    const app = await createTestApp({ reminders });
    failCalls(app, 'cancel');

    await editReminder(app, reminders[0].id, { dueTime: '18:00' });

    expect(app.scheduler.getScheduledTimes()).toContain('2027-01-08T18:00');
  });

  it('is repeated by the next launch', async () => {
    const app = await createAlertedApp();
    failCalls(app, 'cancel');
    await app.store.dispatch(setReminderDone(app.reminder.id, true));
    await flushPromises();

    const { scheduler } = await restartTestApp(app);

    expect(scheduler.getDelivered()).toEqual([]);
  });
});

describe('a failed setLabels call', () => {
  it('does not stop scheduling', async () => {
    const app = launchTestApp({ reminders });
    failCalls(app, 'setLabels');

    await flushPromises();

    expect(app.scheduler.getScheduled()).toHaveLength(3);
  });

  it('is repeated by the next reconciliation', async () => {
    const app = launchTestApp();
    failCalls(app, 'setLabels');
    await flushPromises();

    await recoverScheduler(app);

    expect(app.scheduler.labels?.done).toBe('Done');
  });
});

describe('a failed getPermission call', () => {
  it('cancels nothing', async () => {
    const restartedApp = relaunchTestApp(await createTestApp({ reminders }));
    failCalls(restartedApp, 'getPermission');

    await flushPromises();

    expect(restartedApp.scheduler.getScheduled()).toHaveLength(3);
  });

  it('is repeated by the next reconciliation', async () => {
    const app = await createTestApp({ reminders, permission: 'denied' });
    app.scheduler.permission = 'granted';
    failCalls(app, 'getPermission');
    await bringToForeground(app);

    await recoverScheduler(app);

    expect(app.scheduler.getScheduled()).toHaveLength(3);
  });
});

it('repeats a reconciliation whose getPending call failed', async () => {
  const app = launchTestApp({ reminders });
  failCalls(app, 'getPending');
  await flushPromises();

  await recoverScheduler(app);

  expect(app.scheduler.getScheduled()).toHaveLength(3);
});
