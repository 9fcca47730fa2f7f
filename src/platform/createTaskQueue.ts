export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that runs its tasks one at a time, in call order, also after a failure. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
