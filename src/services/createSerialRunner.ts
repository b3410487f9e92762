/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share the one
 * run that follows it. `task` must handle its own errors.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isLatestRunWaiting = false;
  return () => {
    if (isLatestRunWaiting) return latestRun;
    isLatestRunWaiting = true;
    latestRun = latestRun.then(() => {
      isLatestRunWaiting = false;
      return task();
    });
    return latestRun;
  };
}
