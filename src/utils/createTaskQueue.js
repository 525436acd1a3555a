/** Returns `enqueueTask(task)`, which runs async tasks one at a time and resolves with the result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();

  return function enqueueTask(task) {
    const result = queueTail.then(() => task());
    // The caller handles the rejection through `result`; the queue only waits for settlement.
    queueTail = result.catch(() => {});
    return result;
  };
}
