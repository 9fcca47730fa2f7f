import { version } from '../../package.json';
import type { Platform } from '../../src/platform/platform';
import { audio } from './audio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { files } from './files';
import { imagePicker, imageResizer, privateImages } from './images';
import { keychain } from './keychain';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { storage } from './storage';

const copyText = (text: string) => navigator.clipboard.writeText(text);

export function createBrowserPlatform(serverUrl: string): Platform {
  return {
    serverUrl,
    appVersion: version,
    audio,
    clipboard: { copyText },
    DateTimePicker: BrowserDateTimePicker,
    files,
    haptics: { playEffect: () => undefined },
    imagePicker,
    imageResizer,
    keychain,
    locale,
    network,
    notifications,
    permissions,
    privateImages,
    share: { shareText: copyText },
    storage,
  };
}
