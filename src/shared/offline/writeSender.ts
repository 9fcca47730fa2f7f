import { onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../../platform/subscription';
import { hasErrorCode } from '../api/apiError';
import { getBackoffDelay } from '../api/getBackoffDelay';
import { getErrorMessage } from '../api/getErrorMessage';
import { showToast } from '../components/toast/toastStore';
import { resetUploads, uploadPhoto } from '../media/uploads';
import {
  discardWrite,
  findQueuedWrite,
  getQueuedWrites,
  retryWrite,
  setWriteStatus,
  useWriteQueueStore,
} from './writeQueue';
import { getWriteType, isBulkWrite, type QueuedWrite } from './writeType';

const maxRetryDelayMs = 30_000;

/** The oldest pending write. A delayed write blocks the later ones of its type, and no others. */
function findNextWrite(writes: QueuedWrite[]): QueuedWrite | undefined {
  const delayedTypeNames = new Set<string>();
  for (const write of writes) {
    if (write.status === 'delayed') {
      delayedTypeNames.add(write.typeName);
    } else if (write.status === 'pending' && !delayedTypeNames.has(write.typeName)) {
      return write;
    }
  }
  return undefined;
}

/**
 * Sends either the bulk writes or the others, one at a time while online, until the returned
 * function is called.
 */
export function startWriteSender({ isBulk }: { isBulk: boolean }): Unsubscribe {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;

  const getWrites = () => getQueuedWrites().filter((write) => isBulkWrite(write) === isBulk);
  // A write can be discarded, replaced or signed out during any of its requests.
  const isActive = (write: QueuedWrite) => !isStopped && findQueuedWrite(write.id) !== undefined;

  async function sendWrite(write: QueuedWrite) {
    const writeType = getWriteType(write.typeName);
    for (const photo of write.photos) {
      await uploadPhoto(photo);
      if (!isActive(write)) {
        return;
      }
    }
    const result = await writeType.send(write);
    failureCount = 0;
    if (!isStopped) {
      writeType.onSuccess(result, write);
      discardWrite(write.id);
    }
  }

  function handleFailure(write: QueuedWrite, error: unknown) {
    const reason = getErrorMessage(error);
    if (hasErrorCode(error, 'network', 'unavailable', 'rateLimited')) {
      failureCount += 1;
      const delayMs = Math.max(
        (error.details.retryAfterSeconds ?? 0) * 1000,
        getBackoffDelay(failureCount, maxRetryDelayMs),
      );
      retryTimers.set(
        write.id,
        setTimeout(() => resumeWrite(write.id), delayMs),
      );
      setWriteStatus(write.id, 'delayed', reason);
    } else if (write.stateKey === undefined) {
      if (hasErrorCode(error, 'imageUnavailable')) {
        resetUploads(write.photos);
      }
      setWriteStatus(write.id, 'rejected', reason);
    } else {
      discardWrite(write.id);
      showToast(reason, { tone: 'error' });
    }
  }

  function resumeWrite(id: string) {
    if (findQueuedWrite(id)?.status === 'delayed') {
      retryWrite(id);
    }
  }

  async function sendNextWrite() {
    const write = findNextWrite(getWrites());
    if (!write || isSending || isStopped || !onlineManager.isOnline()) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimers.get(write.id));
    retryTimers.delete(write.id);
    try {
      await sendWrite(write);
    } catch (error) {
      if (isActive(write)) {
        handleFailure(write, error);
      }
    }
    isSending = false;
    void sendNextWrite();
  }

  const subscriptions = [
    useWriteQueueStore.subscribe(() => void sendNextWrite()),
    onlineManager.subscribe(() => {
      getWrites().forEach((write) => resumeWrite(write.id));
      void sendNextWrite();
    }),
  ];
  void sendNextWrite();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryTimers.forEach((timer) => clearTimeout(timer));
  };
}
