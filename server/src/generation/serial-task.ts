export type SerialTask = {
  /** Runs the task after the current execution. Calls made while one is waiting are merged. */
  schedule: () => void;
  waitUntilIdle: () => Promise<void>;
};

export function createSerialTask(
  execute: () => Promise<void>,
  onError: (error: unknown) => void,
): SerialTask {
  let lastExecution = Promise.resolve();
  let isWaiting = false;
  return {
    schedule() {
      if (isWaiting) return;
      isWaiting = true;
      lastExecution = lastExecution
        .then(() => {
          isWaiting = false;
          return execute();
        })
        .catch(onError);
    },
    waitUntilIdle: () => lastExecution,
  };
}
