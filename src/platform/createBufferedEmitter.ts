import type { Subscribe } from './subscription';

export interface Emitter<Value> {
  emit: (value: Value) => void;
  subscribe: Subscribe<Value>;
}

/** Creates an emitter that keeps the latest value emitted without a listener for the next one. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  let pendingValues: Value[] = [];

  return {
    emit(value) {
      pendingValues = listeners.size === 0 ? [value] : [];
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => listeners.delete(listener);
    },
  };
}
