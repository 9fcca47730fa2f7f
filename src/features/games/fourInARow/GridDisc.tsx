import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../shared/components/Icon';
import { Piece } from '../components/PieceShape';
import type { Disc, GridGeometry } from './gridGeometry';

const dropTiming = { duration: 650, easing: Easing.bounce };

interface GridDiscProps {
  geometry: GridGeometry;
  disc: Disc;
  /** A new disc falls in from above the frame. */
  isNew: boolean;
  isLast: boolean;
  isDimmed: boolean;
}

export function GridDisc({ geometry, disc, isNew, isLast, isDimmed }: GridDiscProps) {
  const radius = geometry.holeRadius + 1;
  const { x, y } = geometry.getCenter(disc);
  const progress = useSharedValue(isNew ? 0 : 1);
  useEffect(() => progress.set(withTiming(1, dropTiming)), [progress]);
  const dropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * (y - radius) }],
  }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: x - radius, top: y - radius, opacity: isDimmed ? 0.6 : 1 },
        dropStyle,
      ]}
    >
      <Piece isOwn={disc.isOwn} size={2 * radius} />
      {(isLast || disc.isWinning) && (
        <View className="absolute inset-0 items-center justify-center pb-0.5">
          <Icon
            name={disc.isWinning ? 'star' : 'ellipse'}
            size={radius * (disc.isWinning ? 0.85 : 0.5)}
            color="primaryDeep"
          />
        </View>
      )}
    </Animated.View>
  );
}
