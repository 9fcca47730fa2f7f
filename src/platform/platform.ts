import type { Audio } from './audio';
import type { Clipboard } from './clipboard';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { ImagePicker, ImageResizer, PrivateImages } from './images';
import type { Keychain } from './keychain';
import type { Locale } from './locale';
import type { Network } from './network';
import type { LocalNotifications } from './notifications';
import type { Permissions } from './permissions';
import type { Share } from './share';
import type { Storage } from './storage';

/** The device capabilities that an entry point passes to the app. */
export interface Platform {
  /** The server's origin without a trailing slash, such as `https://api.example.com`. */
  serverUrl: string;
  appVersion: string;
  audio: Audio;
  clipboard: Clipboard;
  DateTimePicker: DateTimePicker;
  files: Files;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keychain: Keychain;
  locale: Locale;
  network: Network;
  notifications: LocalNotifications;
  permissions: Permissions;
  privateImages: PrivateImages;
  share: Share;
  storage: Storage;
}

let currentPlatform: Platform | undefined;

export function setPlatform(platform: Platform): void {
  currentPlatform = platform;
}

/** Call it at the time of use: no platform is set yet while modules are being imported. */
export function getPlatform(): Platform {
  if (!currentPlatform) {
    throw new Error('getPlatform was called before setPlatform.');
  }
  return currentPlatform;
}
