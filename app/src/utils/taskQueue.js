/** Returns a queue that passes its tasks to `runTask` one at a time. */
export const createTaskQueue = (runTask) => {
  const waitingRuns = new Map();
  let queueTail = Promise.resolve();

  return {
    /** Settles as the run of `task` does. A task that is already waiting is not added again. */
    enqueue: (task) => {
      if (!waitingRuns.has(task)) {
        const run = queueTail.then(() => {
          waitingRuns.delete(task);
          return runTask(task);
        });
        waitingRuns.set(task, run);
        queueTail = run.catch(() => {});
      }
      return waitingRuns.get(task);
    },
    waitUntilIdle: () => queueTail,
  };
};

/** Returns a function that runs `task` after its previous run has ended. The calls made during one run share the next. */
export const serializeRuns = (task) => {
  const queue = createTaskQueue(() => task());
  return () => queue.enqueue(task);
};
