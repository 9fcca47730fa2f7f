import { serverUrl } from '../../../app.json';
import { version } from '../../../package.json';
import type { Platform } from '../platform';
import { createAudio } from './audio';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker, imageResizer, privateImages } from './images';
import { keychain } from './keychain';
import { locale } from './locale';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { share } from './share';
import { storage } from './storage';

/** Registers background handlers, so call it once, at the top level of the entry point. */
export function createNativePlatform(): Platform {
  const serverOrigin = serverUrl.replace(/\/+$/, '');
  return {
    serverUrl: serverOrigin,
    appVersion: version,
    audio: createAudio(),
    clipboard,
    DateTimePicker: NativeDateTimePicker,
    files,
    haptics,
    imagePicker,
    imageResizer,
    keychain,
    locale,
    network: createNetwork(serverOrigin),
    notifications: createNotifications(),
    permissions,
    privateImages,
    share,
    storage,
  };
}
