import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, type ColorName } from '../../../shared/theme/tokens';

const bars = [
  { height: 9, durationMs: 310 },
  { height: 18, durationMs: 430 },
  { height: 12, durationMs: 260 },
  { height: 16, durationMs: 370 },
];

interface AudioBarsProps {
  isAnimated: boolean;
  color: ColorName;
}

function Bar({ height, durationMs, isAnimated, color }: AudioBarsProps & (typeof bars)[number]) {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    scale.set(1);
    if (isAnimated) {
      scale.set(withRepeat(withTiming(0.4, { duration: durationMs }), -1, true));
    }
    return () => cancelAnimation(scale);
  }, [scale, isAnimated, durationMs]);

  return (
    <Animated.View
      style={[{ width: 3, height, borderRadius: 2, backgroundColor: colors[color] }, style]}
    />
  );
}

/** A decorative level meter. */
export function AudioBars({ isAnimated, color }: AudioBarsProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className="flex-row items-center gap-0.5">
      {bars.map((bar) => (
        <Bar key={bar.height} {...bar} color={color} isAnimated={isAnimated && !isMotionReduced} />
      ))}
    </View>
  );
}
