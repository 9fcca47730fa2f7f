import { getPlatform } from '../../platform/platform';

/** A named device store that holds one JSON value per key. */
export function createJsonStore<Value>(name: string) {
  const openStore = () => getPlatform().storage.openStore(name);

  return {
    async readEntries(): Promise<[key: string, value: Value][]> {
      const values = await openStore().getMany(await openStore().getAllKeys());
      return Object.entries(values).flatMap(([key, json]) =>
        json === null ? [] : [[key, JSON.parse(json) as Value]],
      );
    },
    write: (key: string, value: Value) => openStore().setItem(key, JSON.stringify(value)),
    remove: (key: string) => openStore().removeItem(key),
    clear: () => openStore().clear(),
  };
}
