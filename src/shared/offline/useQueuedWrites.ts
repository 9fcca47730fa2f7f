import { useShallow } from 'zustand/react/shallow';
import { filterWrites, useWriteQueueStore } from './writeQueue';
import type { QueuedWrite, WriteType } from './writeType';

/** The unsent writes of one type whose payload matches `predicate`, oldest first. */
export function useQueuedWrites<Payload>(
  writeType: WriteType<Payload>,
  predicate: (payload: Payload) => boolean = () => true,
): QueuedWrite<Payload>[] {
  return useWriteQueueStore(useShallow(({ writes }) => filterWrites(writes, writeType, predicate)));
}

/** The queued final state for `stateKey`, to show in place of the server's state. */
export function useQueuedState<Payload>(
  writeType: WriteType<Payload>,
  stateKey: string,
): Payload | undefined {
  const writes = useQueuedWrites(
    writeType,
    (payload) => writeType.getStateKey?.(payload) === stateKey,
  );
  return writes[0]?.payload;
}

/** The number of writes that a sign-out would lose. */
export function useQueuedWriteCount(): number {
  return useWriteQueueStore(({ writes }) => writes.length);
}
