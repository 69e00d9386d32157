type EnqueueTask = (task: () => Promise<unknown>) => Promise<void>;

/** Runs tasks one at a time in call order. A rejection reaches only that task's caller. */
export function createSerialQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();

  return async task => {
    tail = tail.then(task, task);
    await tail;
  };
}
