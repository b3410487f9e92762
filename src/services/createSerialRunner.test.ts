import { createSerialRunner } from './createSerialRunner';

const TASK_DURATION_MS = 1000;

function createSlowTask() {
  return jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, TASK_DURATION_MS)));
}

it('starts no run while another is in progress', async () => {
  const task = createSlowTask();
  const runTask = createSerialRunner(task);
  void runTask();
  await jest.advanceTimersByTimeAsync(0);

  void runTask();
  await jest.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);

  expect(task).toHaveBeenCalledTimes(1);
});

it('shares one run between the calls made during a run', async () => {
  const task = createSlowTask();
  const runTask = createSerialRunner(task);
  void runTask();
  await jest.advanceTimersByTimeAsync(0);

  void runTask();
  void runTask();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

it('resolves a call made during a run at the end of the next run', async () => {
  const runTask = createSerialRunner(createSlowTask());
  const startMs = Date.now();
  void runTask();
  await jest.advanceTimersByTimeAsync(0);

  const elapsedMs = runTask().then(() => Date.now() - startMs);
  await jest.runAllTimersAsync();

  await expect(elapsedMs).resolves.toBe(2 * TASK_DURATION_MS);
});

it('runs again after a run that rejects', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('The task failed.'));
  const runTask = createSerialRunner(task);
  await expect(runTask()).rejects.toThrow('The task failed.');

  await runTask();

  expect(task).toHaveBeenCalledTimes(2);
});
