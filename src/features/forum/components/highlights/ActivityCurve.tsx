import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../../shared/theme/tokens';

export interface Point {
  x: number;
  y: number;
}

interface ActivityCurveProps {
  width: number;
  height: number;
  points: Point[];
  /** The points that get a dot. */
  markedPoints: Point[];
}

export function ActivityCurve({ width, height, points, markedPoints }: ActivityCurveProps) {
  const gradientId = useId();
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primaryStrong} stopOpacity={0.85} />
          <Stop offset={1} stopColor={colors.primaryStrong} stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${height}H${points[0]?.x ?? 0}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      {markedPoints.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4}
          fill={colors.white}
          stroke={colors.cardBackground}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
