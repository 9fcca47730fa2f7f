import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

it('applies a removal after the slower write that preceded it', async () => {
  const values = new Map();
  jest.mocked(createAsyncStorage).mockReturnValue({
    setItem: (key, value) => new Promise(setImmediate).then(() => values.set(key, value)),
    removeItem: async (key) => values.delete(key),
  });

  await Promise.all([
    storage.openStore('drafts').setItem('reply', 'Hello'),
    storage.openStore('drafts').removeItem('reply'),
  ]);

  expect(values.has('reply')).toBe(false);
});
