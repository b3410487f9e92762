import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { flushPromises } from '../../../test/createTestApp';
import { FakeLogger } from '../../../test/fakes/FakeLogger';
import { subscribeToActions } from './subscribeToActions';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const DATA = {
  id: 'notification-1',
  reminderId: 'reminder-1',
  title: '',
  body: '',
  alertTimeMs: 1,
};
const ACTION_IDS = { notificationId: 'notification-1', reminderId: 'reminder-1' };

function buildEvent(type, pressId, data = DATA) {
  return { type, detail: { notification: { data }, pressAction: pressId && { id: pressId } } };
}

async function subscribe({ system = 'android', initialNotification = null } = {}) {
  Platform.OS = system;
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const handler = jest.fn().mockResolvedValue();
  const logger = new FakeLogger();
  const unsubscribe = subscribeToActions(handler, logger);
  await flushPromises();
  return { handler, logger, unsubscribe };
}

function emitEvent(event, listenerName = 'onBackgroundEvent') {
  return notifee[listenerName].mock.lastCall[0](event);
}

describe.each(['onBackgroundEvent', 'onForegroundEvent'])('through %s', (listenerName) => {
  it.each(['done', 'snooze', 'tomorrow'])('reports the %s button', async (type) => {
    const { handler } = await subscribe();

    await emitEvent(buildEvent(EventType.ACTION_PRESS, type), listenerName);

    expect(handler.mock.calls).toEqual([[{ type, ...ACTION_IDS }]]);
  });

  it('reports a tap on the body as open', async () => {
    const { handler } = await subscribe();

    await emitEvent(buildEvent(EventType.PRESS, 'default'), listenerName);

    expect(handler.mock.calls).toEqual([[{ type: 'open', ...ACTION_IDS }]]);
  });
});

it.each([
  ['a delivery', buildEvent(EventType.DELIVERED)],
  ['a dismissal', buildEvent(EventType.DISMISSED)],
  ['an unknown button', buildEvent(EventType.ACTION_PRESS, 'reply')],
  ['a notification without reminder data', buildEvent(EventType.PRESS, 'default', {})],
  ['an event without a notification', { type: EventType.APP_BLOCKED, detail: {} }],
])('ignores %s', async (_description, event) => {
  const { handler } = await subscribe();

  await emitEvent(event);

  expect(handler).not.toHaveBeenCalled();
});

it('keeps the background task running while the handler is pending', async () => {
  const { handler } = await subscribe();
  handler.mockReturnValue(new Promise(() => {}));
  const onFinish = jest.fn();

  emitEvent(buildEvent(EventType.ACTION_PRESS, 'done')).then(onFinish);
  await flushPromises();

  expect(onFinish).not.toHaveBeenCalled();
});

it('logs a failure of the handler', async () => {
  const { handler, logger } = await subscribe();
  const error = new Error('The handler failed.');
  handler.mockRejectedValue(error);

  await emitEvent(buildEvent(EventType.ACTION_PRESS, 'done'));

  expect(logger.warnings).toMatchObject([{ cause: error }]);
});

it('reports no background event after unsubscribing', async () => {
  const { handler, unsubscribe } = await subscribe();

  unsubscribe();
  await emitEvent(buildEvent(EventType.ACTION_PRESS, 'done'));

  expect(handler).not.toHaveBeenCalled();
});

describe('on a cold start', () => {
  const tap = buildEvent(EventType.PRESS, 'default');

  it('reports the tap that launched the Android app', async () => {
    const { handler } = await subscribe({ initialNotification: tap.detail });

    expect(handler.mock.calls).toEqual([[{ type: 'open', ...ACTION_IDS }]]);
  });

  it('reports that tap once when its event also arrives', async () => {
    const { handler } = await subscribe({ initialNotification: tap.detail });

    await emitEvent(tap);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later alert with the same id', async () => {
    const { handler } = await subscribe({ initialNotification: tap.detail });

    await emitEvent(buildEvent(EventType.PRESS, 'default', { ...DATA, alertTimeMs: 2 }));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['that Recents repeats', 'android', undefined],
    ['of a button, which arrives as an event', 'android', 'done'],
    ['on iOS, which queues its event', 'ios', 'default'],
  ])('ignores the initial notification %s', async (_description, system, pressId) => {
    const initialNotification = buildEvent(EventType.PRESS, pressId).detail;

    const { handler } = await subscribe({ system, initialNotification });

    expect(handler).not.toHaveBeenCalled();
  });
});
