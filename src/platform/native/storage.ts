import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createTaskQueue } from '../createTaskQueue';
import type { Storage } from '../storage';

// AsyncStorage runs each call in its own coroutine or task. Without this queue, a write could
// overtake the removal that follows it, and restore a sent draft or a signed-out user's data.
const enqueue = createTaskQueue();

export const storage: Storage = {
  openStore(name) {
    const store = createAsyncStorage(name);
    return {
      getItem: (key) => enqueue(() => store.getItem(key)),
      setItem: (key, value) => enqueue(() => store.setItem(key, value)),
      removeItem: (key) => enqueue(() => store.removeItem(key)),
      getAllKeys: () => enqueue(() => store.getAllKeys()),
      getMany: (keys) => enqueue(() => store.getMany(keys)),
      clear: () => enqueue(() => store.clear()),
    };
  },
};
