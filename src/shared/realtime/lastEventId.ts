import { createJsonStore } from '../offline/jsonStore';

// The id is stored so that edits and deletions made while the app was closed reach its cache.
const storage = createJsonStore<number>('userStream');
const storageKey = 'lastEventId';

let lastEventId: number | undefined;

export function getLastEventId(): number | undefined {
  return lastEventId;
}

export function setLastEventId(id: number): void {
  lastEventId = id;
  void storage.write(storageKey, id);
}

export async function restoreLastEventId(): Promise<void> {
  lastEventId = new Map(await storage.readEntries()).get(storageKey);
}

export async function clearLastEventId(): Promise<void> {
  lastEventId = undefined;
  await storage.clear();
}
