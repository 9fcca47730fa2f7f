import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../shared/theme/tokens';

const panelAngles = [0, 72, 144, 216, 288];

/** A football of 40 × 40 units, inside an `Svg`. */
export function BallShape() {
  return (
    <G transform="translate(20 20)">
      <Circle r={19.5} fill={colors.ownPieceEdge} />
      <Circle cx={-0.8} cy={-1} r={18.2} fill={colors.white} />
      <Path d="M0-7l6.7 4.8-2.6 7.9h-8.2l-2.6-7.9z" fill={colors.background} />
      {panelAngles.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path d="M0-7v-6M5.6-17l8.8 6.4" stroke={colors.background} strokeWidth={1} />
          <Path d="M0-12.6l6-4.2-.5-1.9a19.5 19.5 0 0 0-11 0l-.5 1.9z" fill={colors.background} />
        </G>
      ))}
    </G>
  );
}
