import { TIMED_OUT, raceWithTimeout } from './raceWithTimeout';

it('resolves to the value of a promise that settles in time', async () => {
  await expect(raceWithTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
});

it('rejects with the error of a promise that settles in time', async () => {
  const error = new Error('The call failed.');

  await expect(raceWithTimeout(Promise.reject(error), 1000)).rejects.toBe(error);
});

it('resolves to TIMED_OUT after timeoutMs', async () => {
  const result = raceWithTimeout(new Promise(() => undefined), 1000);

  await jest.advanceTimersByTimeAsync(1000);

  await expect(result).resolves.toBe(TIMED_OUT);
});

it('clears its timer once the promise settles', async () => {
  await raceWithTimeout(Promise.resolve(), 1000);

  expect(jest.getTimerCount()).toBe(0);
});
