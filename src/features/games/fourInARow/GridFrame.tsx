import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, gradients } from '../../../shared/theme/tokens';
import { columns, type Disc, type GridGeometry, rows } from './gridGeometry';

const cornerRadius = 20;

function getHolesPath({ getCenter, holeRadius: r }: GridGeometry): string {
  return columns
    .flatMap((column) => rows.map((row) => getCenter({ column, row })))
    .map(({ x, y }) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`)
    .join('');
}

function getOutlinePath({ width, frameTop, frameHeight }: GridGeometry): string {
  const r = cornerRadius;
  const drawCorner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  return (
    `M${r} ${frameTop}H${width - r}${drawCorner(1, 1)}V${frameTop + frameHeight - r}${drawCorner(-1, 1)}` +
    `H${r}${drawCorner(-1, -1)}V${frameTop + r}${drawCorner(1, -1)}z`
  );
}

/** The layer behind the discs: what shows through an empty hole, and the feet. */
export function GridBack({ geometry }: { geometry: GridGeometry }) {
  const { width, height, cellSize } = geometry;
  return (
    <Svg aria-hidden width={width} height={height}>
      {[0.5 * cellSize, width - 1.6 * cellSize].map((x) => (
        <Rect
          key={x}
          transform={`translate(${x} ${height - cellSize})`}
          width={1.1 * cellSize}
          height={cellSize - 4}
          rx={9}
          fill={colors.boardPointDark}
        />
      ))}
      <Path d={getOutlinePath(geometry)} fill={colors.backgroundInset} />
    </Svg>
  );
}

/** The layer in front of the discs: the plate with its holes, the last move and the winning line. */
export function GridFront({ geometry, discs }: { geometry: GridGeometry; discs: Disc[] }) {
  const gradientId = useId();
  const holesPath = getHolesPath(geometry);
  const lastDisc = discs.at(-1);
  const lastCenter = lastDisc && geometry.getCenter(lastDisc);
  const winningCenters = discs.filter((disc) => disc.isWinning).map(geometry.getCenter);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={geometry.width} height={geometry.height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0%" y1="0%" x2="60%" y2="100%">
            <Stop offset={0} stopColor={gradients.ownMessage[1]} />
            <Stop offset={1} stopColor={colors.highlightBackground} />
          </LinearGradient>
        </Defs>
        <Path
          d={getOutlinePath(geometry) + holesPath}
          fillRule="evenodd"
          fill={`url(#${gradientId})`}
        />
        <Path
          d={holesPath}
          fill="none"
          stroke={colors.backgroundInset}
          strokeOpacity={0.45}
          strokeWidth={2.5}
        />
        {lastCenter && (
          <Circle
            cx={lastCenter.x}
            cy={lastCenter.y}
            r={geometry.holeRadius + 1}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        )}
        {winningCenters.map(({ x, y }) => (
          <Circle
            key={`${x}/${y}`}
            cx={x}
            cy={y}
            r={geometry.holeRadius + 1}
            fill="none"
            stroke={colors.rewardAccent}
            strokeWidth={4.5}
          />
        ))}
      </Svg>
    </View>
  );
}
