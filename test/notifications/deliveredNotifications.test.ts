import { syncNow } from '../../src/redux/thunks/syncThunks';
import { createTestApp, flushPromises, restartTestApp, setLocalTime } from '../createTestApp';
import { editReminder } from '../editReminder';
import {
  CLOSING_CHANGES,
  buildTimedReminder,
  createAlertedApp,
  createSecondDevice,
} from './notificationSteps';

const reminder = buildTimedReminder();
const reminders = [reminder];

describe('a delivered notification', () => {
  it.each(CLOSING_CHANGES)('is removed when its reminder is %s', async (_state, closeById) => {
    const app = await createAlertedApp();
    const { store, scheduler } = await restartTestApp(app);

    await store.dispatch(closeById(app.reminder.id));
    await flushPromises();

    expect(scheduler.getDeliveryTimes()).toHaveLength(1);
    expect(scheduler.getDelivered()).toEqual([]);
  });

  it.each(CLOSING_CHANGES)(
    'is removed when its reminder is %s on another device',
    async (_state, closeById) => {
      const phone = await createTestApp({ reminders });
      const tablet = await createSecondDevice(phone);
      setLocalTime('2027-01-08T11:00');

      await phone.store.dispatch(closeById(reminder.id));
      await jest.advanceTimersByTimeAsync(1000);

      expect(tablet.scheduler.getDeliveryTimes()).toHaveLength(1);
      expect(tablet.scheduler.getDelivered()).toEqual([]);
    },
  );

  it('is removed when sync purges its reminder without a tombstone', async () => {
    const app = await createAlertedApp();

    app.cloudStore.cloud.purgeRecord(app.reminder);
    await app.store.dispatch(syncNow());
    await flushPromises();

    expect(app.scheduler.getDelivered()).toEqual([]);
  });

  it('stays when another reminder changes', async () => {
    const otherReminder = buildTimedReminder({ dueTime: '18:00' });
    const app = await createTestApp({ reminders: [reminder, otherReminder] });
    setLocalTime('2027-01-08T11:00');

    await editReminder(app, otherReminder.id, { dueTime: '19:00' });

    expect(app.scheduler.getDelivered()).toMatchObject([{ reminderId: reminder.id }]);
  });

  it('stays when only the text of its reminder changes', async () => {
    const app = await createAlertedApp();

    await editReminder(app, app.reminder.id, { text: 'Call the roofer' });

    expect(app.scheduler.getDelivered()).toEqual([app.notification]);
  });

  it('stays after a launch in another time zone', async () => {
    const app = await createAlertedApp();

    const { scheduler } = await restartTestApp(app, { timeZone: 'Asia/Tokyo' });

    expect(scheduler.getDelivered()).toEqual([app.notification]);
  });
});
