/** A promise that the test resolves, for a response that must arrive at a chosen step. */
export function createDeferred<Value = unknown>() {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
