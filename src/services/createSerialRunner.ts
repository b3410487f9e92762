/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share the one
 * run that follows it. A run that rejects does so for its own callers only.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isLatestRunWaiting = false;
  const startRun = () => {
    isLatestRunWaiting = false;
    return task();
  };
  return () => {
    if (isLatestRunWaiting) return latestRun;
    isLatestRunWaiting = true;
    latestRun = latestRun.then(startRun, startRun);
    return latestRun;
  };
}
