import Svg, { Circle, G } from 'react-native-svg';
import { colors } from '../../../shared/theme/tokens';

interface PieceShapeProps {
  isOwn: boolean;
  x: number;
  y: number;
  radius: number;
}

/** A checker or disc, inside an `Svg`. The viewer's pieces are always the light ones. */
export function PieceShape({ isOwn, x, y, radius }: PieceShapeProps) {
  const fill = isOwn ? colors.ownPiece : colors.opponentPiece;
  const edge = isOwn ? colors.ownPieceEdge : colors.opponentPieceEdge;
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 10})`}>
      <Circle r={10} fill={edge} />
      <Circle cy={-0.5} r={9.4} fill={fill} />
      <Circle cy={-0.4} r={6.2} fill={edge} fillOpacity={0.22} stroke={edge} strokeWidth={0.9} />
    </G>
  );
}

export function Piece({ isOwn, size }: { isOwn: boolean; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size}>
      <PieceShape isOwn={isOwn} x={size / 2} y={size / 2} radius={size / 2} />
    </Svg>
  );
}
