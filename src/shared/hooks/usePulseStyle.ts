import { useEffect } from 'react';
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns an animated style that fades to `minOpacity` and back, unless motion is reduced. */
export function usePulseStyle(minOpacity: number, durationMs: number) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(minOpacity, { duration: durationMs }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [opacity, isMotionReduced, minOpacity, durationMs]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
