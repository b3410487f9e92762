import { FakeLogger } from '../../../test/fakes/FakeLogger';

const LABELS = { channelName: 'Reminders', done: 'Done', snooze: 'Snooze', tomorrow: 'Tomorrow' };
const NOTIFICATION = {
  id: 'notification-1',
  reminderId: 'reminder-1',
  title: 'Call the plumber',
  body: 'Due at 11:00',
  alertTimeMs: Date.parse('2027-01-08T10:30:00Z'),
};
const LONG_TEXT = 'Ask the plumber about the kitchen tap and the boiler';

/** Runs Notifee's real JavaScript, with its validation, over a fake native module. */
function loadScheduler(system, { hasExactAlarms = true } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const triggers = [];
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    setNotificationCategories: jest.fn().mockResolvedValue(),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(),
    createTriggerNotification: async (notification, trigger) => {
      triggers.push({ notification, trigger });
    },
    getTriggerNotifications: async () => triggers,
    getNotificationSettings: async () => ({ android: { alarm: Number(hasExactAlarms) } }),
  };
  Platform.OS = system;
  NativeModules.NotifeeApiModule = nativeModule;
  const { createNotifeeScheduler } = jest.requireActual('./createNotifeeScheduler');
  const library = jest.requireActual('@notifee/react-native');
  return { scheduler: createNotifeeScheduler(new FakeLogger()), nativeModule, triggers, library };
}

async function scheduleOne(system, overrides = {}, options = {}) {
  const context = loadScheduler(system, options);
  await context.scheduler.setLabels(LABELS);
  await context.scheduler.schedule({ ...NOTIFICATION, ...overrides });
  return { ...context, ...context.triggers[0] };
}

describe.each(['ios', 'android'])('on %s', (system) => {
  it('triggers at alertTimeMs', async () => {
    const { trigger } = await scheduleOne(system);

    expect(trigger.timestamp).toBe(NOTIFICATION.alertTimeMs);
  });

  it('shows a short text as the title', async () => {
    const { notification } = await scheduleOne(system);

    expect(notification).toMatchObject({ title: 'Call the plumber', body: 'Due at 11:00' });
  });

  it.each([LONG_TEXT, '水道屋さんに台所の蛇口の修理を依頼する'])(
    'shows the long text "%s" as the body',
    async (title) => {
      const { notification } = await scheduleOne(system, { title });

      expect(notification).toMatchObject({ title: 'Due at 11:00', body: title });
    },
  );

  it.each(['<b>x</b> & y', 'Milk\nEggs', LONG_TEXT])(
    'returns the pending notification %j as it was scheduled',
    async (title) => {
      const { scheduler } = await scheduleOne(system, { title });

      expect(await scheduler.getPending()).toEqual([{ ...NOTIFICATION, title }]);
    },
  );

  it('omits a pending notification that has no reminder data', async () => {
    const { scheduler, triggers } = loadScheduler(system);
    triggers.push({ notification: { id: 'other', data: {} } }, {});

    expect(await scheduler.getPending()).toEqual([]);
  });

  it('cancels a notification by the id that it was scheduled with', async () => {
    const { scheduler, nativeModule, notification } = await scheduleOne(system);

    await scheduler.cancel([NOTIFICATION.id]);

    expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([notification.id]);
  });

  it('rejects an alertTimeMs that is not in the future', async () => {
    await expect(scheduleOne(system, { alertTimeMs: Date.now() })).rejects.toThrow('future');
  });

  it('rejects schedule before setLabels', async () => {
    const { scheduler } = loadScheduler(system);

    await expect(scheduler.schedule(NOTIFICATION)).rejects.toThrow('before setLabels');
  });
});

describe('on iOS only', () => {
  it('uses a category with three background buttons', async () => {
    const { nativeModule, notification } = await scheduleOne('ios');

    expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [
          { id: 'done', title: 'Done', foreground: false },
          { id: 'snooze', title: 'Snooze', foreground: false },
          { id: 'tomorrow', title: 'Tomorrow', foreground: false },
        ],
      },
    ]);
  });

  it('plays the default sound', async () => {
    const { notification } = await scheduleOne('ios');

    expect(notification.ios.sound).toBe('default');
  });

  it.each(['<b>x</b> & y', '50% off'])('sends %j unchanged', async (title) => {
    const { notification } = await scheduleOne('ios', { title });

    expect(notification.title).toBe(title);
  });
});

describe('on Android only', () => {
  it('uses a high-importance channel with sound', async () => {
    const { nativeModule, notification, library } = await scheduleOne('android');

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: notification.android.channelId,
      name: 'Reminders',
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  it('adds three buttons that launch no Activity', async () => {
    const { notification } = await scheduleOne('android');

    expect(notification.android.actions).toEqual([
      { title: 'Done', pressAction: { id: 'done' } },
      { title: 'Snooze', pressAction: { id: 'snooze' } },
      { title: 'Tomorrow', pressAction: { id: 'tomorrow' } },
    ]);
  });

  it('launches the Activity for a tap on the body', async () => {
    const { notification } = await scheduleOne('android');

    expect(notification.android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it('escapes the title as HTML', async () => {
    const { notification } = await scheduleOne('android', { title: '<b>x</b> & y' });

    expect(notification.title).toBe('&lt;b&gt;x&lt;/b&gt; &amp; y');
  });

  it('expands to every line of the text', async () => {
    const { notification } = await scheduleOne('android', { title: 'Milk & tea\n<6 eggs' });

    expect(notification.android.style.text).toBe('Milk &amp; tea<br>&lt;6 eggs');
  });

  it.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', true],
    ['SET_AND_ALLOW_WHILE_IDLE', false],
  ])('uses %s when the exact alarm permission is %s', async (alarmType, hasExactAlarms) => {
    const { trigger, library } = await scheduleOne('android', {}, { hasExactAlarms });

    expect(trigger.alarmManager).toEqual({ type: library.AlarmType[alarmType] });
  });

  it('requires a reschedule on launch', () => {
    expect(loadScheduler('android').scheduler.requiresRescheduleOnLaunch).toBe(true);
  });
});
