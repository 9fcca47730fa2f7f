import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const feedbackTypes = {
  light: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playEffect: (effect) => trigger(feedbackTypes[effect]),
};
