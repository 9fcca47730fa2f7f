import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { getPlatform } from '../../platform/platform';

interface PressableScaleProps extends PressableProps {
  onPress: () => void;
}

/** The base of every button: it shrinks while pressed and plays a light haptic effect. */
export function PressableScale({ className, onPress, ...props }: PressableScaleProps) {
  function handlePress() {
    getPlatform().haptics.playEffect('light');
    onPress();
  }

  return (
    <Pressable
      role="button"
      className={clsx('active:scale-[0.96] active:opacity-80', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
