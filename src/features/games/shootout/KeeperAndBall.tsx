import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { BallShape } from './BallShape';
import { KeeperFigure } from './KeeperFigure';
import { directionSigns, type SceneGeometry } from './sceneGeometry';
import { flightMs, type Kick } from './useKickReplay';

const flightTiming = { duration: flightMs, easing: Easing.out(Easing.quad) };
const diveDegrees = 62;
const cornerToGoalWidth = 0.39;
const keeperToGoalHeight = 0.8;
const landedBallToGoalHeight = 0.19;

/** The ball's offset from the spot after `kick`. A miss clears the bar. */
function getBallTravel(
  { goalWidth, goalHeight, goalLineY, goalTop, spotY }: SceneGeometry,
  kick?: Kick,
) {
  if (!kick?.shot) {
    return { x: goalWidth * 0.46, y: goalTop - goalHeight * 0.16 - spotY };
  }
  const sign = directionSigns[kick.shot];
  const heightInGoal = sign === 0 ? 0.8 : 0.58;
  return {
    x: sign * goalWidth * cornerToGoalWidth,
    y: goalLineY - goalHeight * heightInGoal - spotY,
  };
}

interface KeeperAndBallProps {
  geometry: SceneGeometry;
  /** Without a kick, both wait in their starting positions. */
  kick?: Kick;
  isViewerKeeper: boolean;
}

export function KeeperAndBall({ geometry, kick, isViewerKeeper }: KeeperAndBallProps) {
  const { width, goalWidth, goalHeight, goalLineY, spotY, ballSize } = geometry;
  const isTaken = kick !== undefined;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isTaken ? 1 : 0, flightTiming)), [progress, isTaken]);

  const keeperSize = goalHeight * keeperToGoalHeight;
  const diveSign = kick?.dive ? directionSigns[kick.dive] : 0;
  // The gloves end where a shot in the same direction does.
  const diveDistance = goalWidth * cornerToGoalWidth - keeperSize * 0.44;
  const keeperStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * diveSign * diveDistance },
      { rotate: `${progress.get() * diveSign * diveDegrees}deg` },
    ],
  }));

  const travel = getBallTravel(geometry, kick);
  const landedScale = (goalHeight * landedBallToGoalHeight) / ballSize;
  const ballStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * travel.x },
      { translateY: progress.get() * travel.y - Math.sin(progress.get() * Math.PI) * 30 },
      { scale: 1 + progress.get() * (landedScale - 1) },
      { rotate: `${progress.get() * 540}deg` },
    ],
  }));

  return (
    <View className="pointer-events-none absolute inset-0">
      <Animated.View
        style={[
          { position: 'absolute', left: (width - keeperSize) / 2, top: goalLineY + 2 - keeperSize },
          keeperStyle,
        ]}
      >
        <KeeperFigure
          size={keeperSize}
          isOwn={isViewerKeeper}
          pose={kick?.dive ? 'reaching' : 'ready'}
        />
      </Animated.View>
      <Animated.View
        style={[
          { position: 'absolute', left: (width - ballSize) / 2, top: spotY - ballSize / 2 },
          ballStyle,
        ]}
      >
        <Svg aria-hidden width={ballSize} height={ballSize} viewBox="0 0 40 40">
          <BallShape />
        </Svg>
      </Animated.View>
    </View>
  );
}
