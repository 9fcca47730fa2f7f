import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  copyText(text) {
    NativeClipboard.setString(text);
    return Promise.resolve();
  },
};
