import { View } from 'react-native';
import Svg, { Circle, type CircleProps, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '../../../shared/theme/tokens';
import { type Geometry, maxVisibleStackSize } from './geometry';
import { barIndex, getCount, getNetChange, type Move, offIndex, points } from './position';
import type { Turn } from './useTurn';

export interface BoardLayerProps {
  geometry: Geometry;
  turn: Turn;
  /** The opponent's last play, while it is shown. */
  opponentMoves: Move[];
}

const stackIndexes = [...points, barIndex];
const dashes = [3, 2.5];

const ringStyles = {
  movable: { stroke: colors.primaryStrong, strokeWidth: 2.8 },
  selected: {
    stroke: colors.primaryStrong,
    strokeWidth: 4,
    fill: colors.primaryStrong,
    fillOpacity: 0.3,
  },
  destination: {
    stroke: colors.ownPiece,
    strokeWidth: 1.4,
    strokeDasharray: dashes,
    fill: colors.primary,
    fillOpacity: 0.3,
  },
  arrived: { stroke: colors.rewardAccent, strokeWidth: 2.2 },
  departed: {
    stroke: colors.opponentPiece,
    strokeWidth: 1.3,
    strokeDasharray: dashes,
    strokeOpacity: 0.8,
    fill: colors.opponentPiece,
    fillOpacity: 0.12,
  },
} satisfies Record<string, CircleProps>;

/** Everything over the checkers: stack sizes, the opponent's last play and the viewer's choices. */
export function BoardMarkers({ geometry, turn, opponentMoves }: BoardLayerProps) {
  const { own, opposing } = turn.position;

  function drawRing(
    kind: keyof typeof ringStyles,
    index: number,
    stackIndex: number,
    isOwn = true,
  ) {
    const { x, y } = geometry.getCenter({ index, stackIndex }, isOwn);
    const r = geometry.checkerSize / 2 - 0.5;
    return (
      <Circle
        key={`${index}/${stackIndex}`}
        cx={x}
        cy={y}
        r={r}
        fill="none"
        {...ringStyles[kind]}
      />
    );
  }

  function drawLastPlay(index: number) {
    const count = getCount(opposing, index);
    const change = getNetChange(opponentMoves, index);
    return Array.from({ length: Math.abs(change) }, (_, offset) =>
      change > 0
        ? drawRing('arrived', index, count - 1 - offset, false)
        : drawRing('departed', index, count + offset, false),
    );
  }

  function drawStackSize(index: number, isOwn: boolean) {
    const count = getCount(isOwn ? own : opposing, index);
    const { x, y } = geometry.getCenter({ index, stackIndex: count }, isOwn);
    return (
      count > maxVisibleStackSize && (
        <SvgText
          key={index}
          transform={`translate(${x} ${y + 4})`}
          textAnchor="middle"
          fontFamily={fonts.headingExtraBold}
          fontSize={12}
          fill={colors.background}
        >
          {count}
        </SvgText>
      )
    );
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={geometry.width} height={geometry.height}>
        {stackIndexes.flatMap(drawLastPlay)}
        {turn.selectedIndex === undefined
          ? turn.sources.map((index) => drawRing('movable', index, getCount(own, index) - 1))
          : drawRing('selected', turn.selectedIndex, getCount(own, turn.selectedIndex) - 1)}
        {turn.destinations
          .filter((index) => index !== offIndex)
          .map((point) => drawRing('destination', point, getCount(own, point)))}
        {stackIndexes.map((index) => drawStackSize(index, true))}
        {stackIndexes.map((index) => drawStackSize(index, false))}
      </Svg>
    </View>
  );
}
