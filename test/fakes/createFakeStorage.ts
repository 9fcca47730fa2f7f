import type { Keychain } from '../../src/platform/keychain';
import type { KeyValueStore, Storage } from '../../src/platform/storage';

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    clear: async () => values.clear(),
  };
}

export function createFakeStorage(): Storage {
  const stores = new Map<string, KeyValueStore>();
  return {
    openStore(name) {
      const store = stores.get(name) ?? createMemoryStore();
      stores.set(name, store);
      return store;
    },
  };
}

export function createFakeKeychain(): Keychain {
  const store = createMemoryStore();
  return {
    getToken: () => store.getItem('token'),
    setToken: (token) => store.setItem('token', token),
    deleteToken: () => store.removeItem('token'),
  };
}
