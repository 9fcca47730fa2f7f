import type { Keychain } from '../../src/platform/keychain';
import { storage } from './storage';

const keychainStore = storage.openStore('keychain');

export const keychain: Keychain = {
  getToken: () => keychainStore.getItem('token'),
  setToken: (token) => keychainStore.setItem('token', token),
  deleteToken: () => keychainStore.removeItem('token'),
};
