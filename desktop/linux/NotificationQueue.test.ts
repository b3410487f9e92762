import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar';
import { NotificationQueue } from './NotificationQueue';

function createQueue() {
  const deliver = jest.fn().mockReturnValue(true);
  const queue = new NotificationQueue(deliver);
  const addNotification = (id: string, delayMs: number) =>
    queue.add({
      id,
      reminderId: 'r1',
      title: 'Call Ann',
      body: '',
      alertTimeMs: Date.now() + delayMs,
    });
  const getDeliveredIds = () => deliver.mock.calls.map(([{ id }]) => id);
  return { queue, deliver, addNotification, getDeliveredIds };
}

it.each([MINUTE_MS, 40 * DAY_MS])('holds a notification for its delay of %i ms', (delayMs) => {
  const { addNotification, getDeliveredIds } = createQueue();
  addNotification('a', delayMs);

  jest.advanceTimersByTime(delayMs - 1);

  expect(getDeliveredIds()).toEqual([]);
});

it('delivers each notification once, in the order of their times', () => {
  const { addNotification, getDeliveredIds } = createQueue();
  addNotification('late', 40 * DAY_MS);
  addNotification('early', MINUTE_MS);

  jest.advanceTimersByTime(40 * DAY_MS);

  expect(getDeliveredIds()).toEqual(['early', 'late']);
});

it('replaces a pending notification with the same id', () => {
  const { addNotification, getDeliveredIds } = createQueue();
  addNotification('a', MINUTE_MS);
  addNotification('a', 2 * MINUTE_MS);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(getDeliveredIds()).toEqual([]);
});

it('skips a removed notification', () => {
  const { queue, addNotification, getDeliveredIds } = createQueue();
  addNotification('a', MINUTE_MS);
  addNotification('b', 2 * MINUTE_MS);

  queue.remove('a');
  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(getDeliveredIds()).toEqual(['b']);
});

it('keeps a notification pending when its delivery fails', () => {
  const { queue, deliver, addNotification } = createQueue();
  addNotification('a', MINUTE_MS);
  deliver.mockReturnValueOnce(false);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(queue.getPending()).toMatchObject([{ id: 'a' }]);
});

describe('after a suspend, during which timers stand still', () => {
  it('delivers a notification whose time has passed', () => {
    const { queue, addNotification, getDeliveredIds } = createQueue();
    addNotification('a', 10 * MINUTE_MS);
    jest.setSystemTime(Date.now() + DAY_MS);

    queue.deliverDue();

    expect(getDeliveredIds()).toEqual(['a']);
  });

  it('delivers a later notification at its wall-clock time', () => {
    const { queue, addNotification, getDeliveredIds } = createQueue();
    addNotification('a', 10 * MINUTE_MS);
    jest.setSystemTime(Date.now() + 9 * MINUTE_MS);

    queue.deliverDue();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(getDeliveredIds()).toEqual(['a']);
  });
});
