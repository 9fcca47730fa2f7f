import { useState } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Piece } from '../components/PieceShape';
import type { Geometry } from './geometry';
import { listSlots, offIndex, reassignSlots, type Side, type Slot } from './position';

const moveTiming = { duration: 320, easing: Easing.out(Easing.cubic) };

interface CheckerProps {
  geometry: Geometry;
  slot: Slot;
  isOwn: boolean;
}

function Checker({ geometry, slot, isOwn }: CheckerProps) {
  const size = geometry.checkerSize;
  const { x, y } = geometry.getCenter(slot, isOwn);
  const opacity = slot.index === offIndex ? 0 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, moveTiming),
    transform: [
      { translateX: withTiming(x - size / 2, moveTiming) },
      { translateY: withTiming(y - size / 2, moveTiming) },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', zIndex: slot.stackIndex }, animatedStyle]}>
      <Piece isOwn={isOwn} size={size} />
    </Animated.View>
  );
}

/** One side's checkers. Each keeps its identity, so it slides when the counts change. */
export function Checkers({ side, ...checkerProps }: Omit<CheckerProps, 'slot'> & { side: Side }) {
  const [previousSlots, setPreviousSlots] = useState(() => listSlots(side));
  const slots = reassignSlots(previousSlots, side);
  if (slots.some((slot, checkerId) => slot !== previousSlots[checkerId])) {
    setPreviousSlots(slots);
  }

  return (
    // Not flattened on a phone, so that the checkers' z-indexes stay inside this layer.
    <View collapsable={false} className="pointer-events-none absolute inset-0">
      {slots.map((slot, checkerId) => (
        <Checker key={checkerId} slot={slot} {...checkerProps} />
      ))}
    </View>
  );
}
