import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../permissions';

export const permissions: Permissions = {
  async requestMicrophone() {
    const permission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return (await request(permission)) === RESULTS.GRANTED;
  },
  openSettings: () => openSettings('application'),
};
