import { useQueuedWrites } from './useQueuedWrites';
import type { WriteType } from './writeType';

/** The queued writes that `sentItems` does not hold yet, newest first. */
export function useUnsentWrites<Payload>(
  writeType: WriteType<Payload>,
  sentItems: { id: string }[] | undefined,
  predicate?: (payload: Payload) => boolean,
) {
  return useQueuedWrites(writeType, predicate)
    .filter((write) => !sentItems?.some((item) => item.id === write.id))
    .reverse();
}
