import NativeClipboard from '@react-native-clipboard/clipboard';
import { Share as NativeShare } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Clipboard } from '../clipboard';
import type { Haptics } from '../haptics';
import type { Locale } from '../locale';
import type { Share } from '../share';

const feedbackTypes = {
  light: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playEffect: (effect) => trigger(feedbackTypes[effect]),
};

export const clipboard: Clipboard = {
  copyText(text) {
    NativeClipboard.setString(text);
    return Promise.resolve();
  },
};

export const share: Share = {
  async shareText(text) {
    await NativeShare.share({ message: text });
  },
};

export const locale: Locale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
  getRegionCode: getCountry,
  uses24HourClock,
};
