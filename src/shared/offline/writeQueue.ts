import { create } from 'zustand';
import { createId } from '../api/createId';
import { deleteLocalPhotos, type LocalPhoto } from '../media/photo';
import { createJsonStore } from './jsonStore';
import { getWriteType, type QueuedWrite, type WriteType } from './writeType';

const storage = createJsonStore<QueuedWrite>('writes');

/** The unsent writes, oldest first. */
export const useWriteQueueStore = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

export function getQueuedWrites(): QueuedWrite[] {
  return useWriteQueueStore.getState().writes;
}

export function findQueuedWrite(id: string): QueuedWrite | undefined {
  return getQueuedWrites().find((write) => write.id === id);
}

export async function restoreWrites(): Promise<void> {
  const writes = (await storage.readEntries()).map(([, write]): QueuedWrite =>
    write.status === 'delayed' ? { ...write, status: 'pending', reason: undefined } : write,
  );
  writes.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  useWriteQueueStore.setState({ writes });
}

export async function clearWrites(): Promise<void> {
  useWriteQueueStore.setState({ writes: [] });
  await storage.clear();
}

/** Removes a write but keeps its photo files, so that a composer can take them over for Edit. */
export function removeWrite(id: string): void {
  void storage.remove(id);
  useWriteQueueStore.setState({ writes: getQueuedWrites().filter((write) => write.id !== id) });
}

/** Removes a write and deletes its photo files. */
export function discardWrite(id: string): void {
  deleteLocalPhotos(findQueuedWrite(id)?.photos ?? []);
  removeWrite(id);
}

/** Returns the writes of one type whose payload matches `predicate`. */
export function filterWrites<Payload>(
  writes: QueuedWrite[],
  writeType: WriteType<Payload>,
  predicate: (payload: Payload) => boolean,
): QueuedWrite<Payload>[] {
  return (writes as QueuedWrite<Payload>[]).filter(
    (write) => write.typeName === writeType.name && predicate(write.payload),
  );
}

export function discardWrites<Payload>(
  writeType: WriteType<Payload>,
  predicate: (payload: Payload) => boolean,
): void {
  // Newest first, or the sender would start each write as the one before it is removed.
  filterWrites(getQueuedWrites(), writeType, predicate)
    .reverse()
    .forEach(({ id }) => discardWrite(id));
}

export function setWriteStatus(id: string, status: QueuedWrite['status'], reason?: string): void {
  const previousWrite = findQueuedWrite(id);
  if (!previousWrite) {
    return;
  }
  const updatedWrite = { ...previousWrite, status, reason };
  void storage.write(id, updatedWrite);
  useWriteQueueStore.setState({
    writes: getQueuedWrites().map((write) => (write.id === id ? updatedWrite : write)),
  });
}

export function retryWrite(id: string): void {
  setWriteStatus(id, 'pending');
}

/** Stores a write and shows it as pending; it is sent when its turn comes. Returns its id. */
export function enqueueWrite<Payload>(
  writeType: WriteType<Payload>,
  payload: NoInfer<Payload>,
  photos: LocalPhoto[] = [],
): string {
  const key = getWriteType(writeType.name).getStateKey?.(payload);
  const write: QueuedWrite = {
    id: createId(),
    typeName: writeType.name,
    sequenceNumber: (getQueuedWrites().at(-1)?.sequenceNumber ?? 0) + 1,
    createdAt: new Date().toISOString(),
    payload,
    photos,
    stateKey: key === undefined ? undefined : `${writeType.name}/${key}`,
    status: 'pending',
  };
  const replacedWrite = getQueuedWrites().find(
    ({ stateKey }) => stateKey !== undefined && stateKey === write.stateKey,
  );
  void storage.write(write.id, write);
  if (replacedWrite) {
    removeWrite(replacedWrite.id);
  }
  useWriteQueueStore.setState({ writes: [...getQueuedWrites(), write] });
  return write.id;
}
