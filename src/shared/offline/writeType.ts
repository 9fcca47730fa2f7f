import type { LocalPhoto } from '../media/photo';

export interface QueuedWrite<Payload = unknown> {
  /** Send it as the id of the created row: it is the same in every attempt. */
  id: string;
  typeName: string;
  sequenceNumber: number;
  createdAt: string;
  payload: Payload;
  photos: LocalPhoto[];
  stateKey?: string;
  /** A `delayed` write is sent again by itself. A `rejected` one waits for the user. */
  status: 'pending' | 'delayed' | 'rejected';
  /** Why the write is delayed or rejected, worded for the user. */
  reason?: string;
}

export interface WriteType<Payload = unknown, Result = unknown> {
  /** Stored with each write, and unique in the app. */
  name: string;
  /** Sends the request. The photos are uploaded by then: their `id`s are the image ids. */
  send(write: QueuedWrite<Payload>): Promise<Result>;
  /** Puts the result into the query cache. The write leaves the queue right afterwards. */
  onSuccess(result: Result, write: QueuedWrite<Payload>): void;
  /**
   * Marks a type whose payload is a final state, such as a like. A write replaces the queued one
   * with the same key, and a rejected one is dropped with a toast.
   */
  getStateKey?(payload: Payload): string;
  /** Marks a type that is queued in large batches. It has its own sender, so it delays no other. */
  isBulk?: boolean;
}

const writeTypes = new Map<string, WriteType>();

/** The app calls it at start-up, so that stored writes are sent before their screens are opened. */
export function registerWriteTypes(...newWriteTypes: WriteType[]): void {
  newWriteTypes.forEach((writeType) => writeTypes.set(writeType.name, writeType));
}

export function isBulkWrite(write: QueuedWrite): boolean {
  return writeTypes.get(write.typeName)?.isBulk ?? false;
}

export function getWriteType(name: string): WriteType {
  const writeType = writeTypes.get(name);
  if (!writeType) {
    throw new Error(`The write type "${name}" was not passed to registerWriteTypes.`);
  }
  return writeType;
}
