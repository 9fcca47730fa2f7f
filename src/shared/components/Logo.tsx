import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../theme/tokens';

const lampColumns = [7, 13, 19];
const lampRows = [3, 9];

export function Logo({ size = 26 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 26 26">
      {lampRows.flatMap((y) =>
        lampColumns.map((x) => (
          <Circle key={`${x}-${y}`} cx={x} cy={y} r={2.6} fill={colors.primary} />
        )),
      )}
      <Path d="M4 12.6h18L26 26H0z" fill={colors.primaryStrong} fillOpacity={0.36} />
      <Path d="M11.8 12.6h2.4V26h-2.4z" fill={colors.primary} />
    </Svg>
  );
}
