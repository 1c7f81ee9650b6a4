/** Returns `enqueue(task)`, which runs async tasks one at a time and in order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not block later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
