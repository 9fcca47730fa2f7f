import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['light', 'impactLight'],
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays the %s effect as %s', (effect, expected) => {
  haptics.playEffect(effect);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
