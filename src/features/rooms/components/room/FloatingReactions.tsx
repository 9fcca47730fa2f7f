import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  Easing,
} from 'react-native-reanimated';
import {
  reactionDurationMs,
  reactionEmoji,
  useReactionStore,
  type VisibleReaction,
} from '../../store/reactionStore';
import { Emoji } from '../Emoji';

const FloatingReaction = memo(function FloatingReaction({ id, kind }: VisibleReaction) {
  const progress = useSharedValue(0);
  // The id varies the path, so that the reactions of one burst spread out.
  const right = (id * 29) % 64;
  const distance = 220 + ((id * 53) % 140);

  useEffect(() => {
    progress.set(withTiming(1, { duration: reactionDurationMs, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: -distance * progress.get() },
      { translateX: 10 * Math.sin(id + progress.get() * 6) },
      { scale: interpolate(progress.get(), [0, 0.2, 1], [0.5, 1.1, 0.9]) },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', bottom: 0, right }, style]}>
      <Emoji character={reactionEmoji[kind]} size={28} />
    </Animated.View>
  );
});

/** With reduced motion, reactions appear only on their senders' tiles. */
export function FloatingReactions() {
  const reactions = useReactionStore((state) => state.reactions);
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute inset-y-0 right-gutter w-28">
      {reactions.map((reaction) => (
        <FloatingReaction key={reaction.id} {...reaction} />
      ))}
    </View>
  );
}
