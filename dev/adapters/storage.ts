import type { KeyValueStore, Storage } from '../../src/platform/storage';

/** Opens a store whose localStorage keys have the form `<name>/<key>`. */
function openStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  const readItem = (key: string) => localStorage.getItem(prefix + key);
  const deleteItem = (key: string) => localStorage.removeItem(prefix + key);
  const listKeys = () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  return {
    getItem: (key) => Promise.resolve(key).then(readItem),
    setItem: (key, value) =>
      Promise.resolve().then(() => localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve(key).then(deleteItem),
    getAllKeys: () => Promise.resolve().then(listKeys),
    getMany: (keys) =>
      Promise.resolve().then(() => Object.fromEntries(keys.map((key) => [key, readItem(key)]))),
    clear: () => Promise.resolve().then(() => listKeys().forEach(deleteItem)),
  };
}

export const storage: Storage = { openStore };
