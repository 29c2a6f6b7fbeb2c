/**
 * Returns a function that runs each task after all earlier ones have settled,
 * and that settles as its task does.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(runTask) {
    const task = lastTask.then(runTask);
    // The caller handles a rejection; it must not fail the next task.
    lastTask = task.catch(() => {});
    return task;
  };
}
