import { keychain } from './keychain';
import { storage } from './storage';

jest.mock('./storage', () => ({
  storage: jest.requireActual('../../../test/fakes/createFakeStorage').createFakeStorage(),
}));
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

it('returns the stored token', async () => {
  await keychain.setToken('secret');
  expect(await keychain.getToken()).toBe('secret');
});

it('returns null after the token is deleted', async () => {
  await keychain.setToken('secret');
  await keychain.deleteToken();
  expect(await keychain.getToken()).toBeNull();
});

it('discards a token that an earlier installation stored', async () => {
  await keychain.setToken('secret');
  await storage.openStore('installation').clear();
  expect(await keychain.getToken()).toBeNull();
});
