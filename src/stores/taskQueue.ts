/** Returns a function that runs each task after the previous one has resolved or rejected. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
