/** A persistent string store. Keep each value under 2 MB, the limit on Android. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  clear: () => Promise<void>;
}

export interface Storage {
  /** Stores with different names share no keys. Calls with one name return the same data. */
  openStore: (name: string) => KeyValueStore;
}
