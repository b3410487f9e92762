import { MINUTE_MS } from '../../src/domain/calendar';
import { FakeScheduler } from './FakeScheduler';
import { FakeTimeProvider } from './FakeTimeProvider';

function buildNotification(id: string, delayMs = MINUTE_MS) {
  return { id, reminderId: id, title: 'Title', body: 'Body', alertTimeMs: Date.now() + delayMs };
}

function createScheduler() {
  return new FakeScheduler(new FakeTimeProvider());
}

it.each([-MINUTE_MS, 0])('rejects an alert time %i ms from now', async (delayMs) => {
  const scheduling = createScheduler().schedule(buildNotification('a', delayMs));

  await expect(scheduling).rejects.toThrow('is not in the future');
});

it('rejects a 65th pending notification', async () => {
  const scheduler = createScheduler();
  for (let index = 0; index < 64; index++) await scheduler.schedule(buildNotification(`${index}`));

  await expect(scheduler.schedule(buildNotification('64'))).rejects.toThrow('already pending');
});

it('delivers a notification at its alert time', async () => {
  const scheduler = createScheduler();
  const notification = buildNotification('a');
  await scheduler.schedule(notification);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(scheduler.getDelivered()).toEqual([notification]);
  expect(await scheduler.getPending()).toEqual([]);
});

it('keeps a notification pending during deliveryDelayMs', async () => {
  const scheduler = createScheduler();
  scheduler.deliveryDelayMs = 10 * MINUTE_MS;
  await scheduler.schedule(buildNotification('a'));

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(await scheduler.getPending()).toHaveLength(1);
});

it('keeps pending notifications for a relaunch', async () => {
  const scheduler = createScheduler();
  await scheduler.schedule(buildNotification('a'));

  const copy = scheduler.copyForRelaunch(new FakeTimeProvider());

  expect(copy.getScheduledTimes()).toEqual(['2027-01-08T10:01']);
});

it('sends no action to the handlers of a killed app', async () => {
  const scheduler = createScheduler();
  const handleAction = jest.fn();
  scheduler.onAction(handleAction);
  const copy = scheduler.copyForRelaunch(new FakeTimeProvider());

  await copy.fireAction('done', buildNotification('a'));

  expect(handleAction).not.toHaveBeenCalled();
});
