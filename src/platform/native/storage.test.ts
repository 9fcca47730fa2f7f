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

it('runs a read after the preceding write has failed', async () => {
  jest.mocked(createAsyncStorage).mockReturnValue({
    setItem: () => Promise.reject(new Error('disk full')),
    getItem: async () => 'Hello',
  });
  const store = storage.openStore('drafts');

  const [, actual] = await Promise.allSettled([
    store.setItem('reply', 'Hi'),
    store.getItem('reply'),
  ]);

  expect(actual).toEqual({ status: 'fulfilled', value: 'Hello' });
});

it('opens a separate database for each store name', async () => {
  jest
    .mocked(createAsyncStorage)
    .mockImplementation((name) => ({ getAllKeys: async () => [name] }));

  const actual = await Promise.all([
    storage.openStore('drafts').getAllKeys(),
    storage.openStore('queries').getAllKeys(),
  ]);

  expect(actual).toEqual([['drafts'], ['queries']]);
});
