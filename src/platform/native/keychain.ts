import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';
import { storage } from './storage';

const service = 'app.floodlight.session';

// An iOS keychain item outlives the app, and AsyncStorage does not. A token without this marker
// therefore belongs to an earlier installation.
const markerKey = 'hasStoredToken';
const openMarkerStore = () => storage.openStore('installation');

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service });
}

export const keychain: Keychain = {
  async getToken() {
    if ((await openMarkerStore().getItem(markerKey)) === null) {
      await deleteToken();
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service, accessible });
    await openMarkerStore().setItem(markerKey, 'true');
  },
  deleteToken,
};
