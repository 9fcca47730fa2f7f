import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radii } from '../../../shared/theme/tokens';
import type { Geometry } from './geometry';
import { getCount, offIndex, points } from './position';
import type { Turn } from './useTurn';

const trayGap = 14;
const maxOffCount = 15;

function getTrianglePath({ getArea, stackHeight }: Geometry, point: number): string {
  const { left, top, width, height, isTop } = getArea(point);
  const length = Math.min(stackHeight, height * 0.82);
  return `M${left} ${isTop ? top : top + height}h${width}l${-width / 2} ${isTop ? length : -length}z`;
}

interface TrayProps {
  geometry: Geometry;
  isOwn: boolean;
  count: number;
  isDestination?: boolean;
}

/** The borne-off checkers, seen edge on. */
function Tray({ geometry, isOwn, count, isDestination = false }: TrayProps) {
  const { left, top, width, height: areaHeight, isTop } = geometry.getArea(offIndex, isOwn);
  const height = areaHeight - trayGap;
  const spacing = Math.min(9, (height - 6) / maxOffCount);
  return (
    <>
      <Rect
        transform={`translate(${left} ${isTop ? top : top + trayGap})`}
        width={width}
        height={height}
        rx={7}
        fill={isDestination ? colors.selectedBackground : colors.cardBackground}
        stroke={isDestination ? colors.primary : undefined}
        strokeWidth={2}
      />
      {Array.from({ length: count }, (_, index) => (
        <Rect
          key={index}
          transform={`translate(${left + 2} ${isTop ? top + 4 + index * spacing : top + areaHeight - 2.5 - (index + 1) * spacing})`}
          width={width - 4}
          height={spacing - 1.5}
          rx={2.5}
          fill={isOwn ? colors.ownPiece : colors.opponentPiece}
        />
      ))}
    </>
  );
}

/** Everything under the checkers: frame, points and trays. */
export function BoardSurface({ geometry, turn }: { geometry: Geometry; turn: Turn }) {
  const { width, height, frameWidth, columnWidth } = geometry;
  const { position, destinations } = turn;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} rx={radii.card} fill={colors.boardFrame} />
      {[12, 6].map((leftmostPoint) => (
        <Rect
          key={leftmostPoint}
          transform={`translate(${geometry.getArea(leftmostPoint).left} ${frameWidth})`}
          width={6 * columnWidth}
          height={height - 2 * frameWidth}
          rx={3}
          fill={colors.boardSurface}
        />
      ))}
      {points.map((point) => (
        <Path
          key={point}
          d={getTrianglePath(geometry, point)}
          fill={point % 2 === 1 ? colors.boardPointLight : colors.boardPointDark}
        />
      ))}
      {destinations
        .filter((index) => index !== offIndex)
        .map((point) => (
          <Path
            key={point}
            d={getTrianglePath(geometry, point)}
            fill={colors.primaryStrong}
            fillOpacity={0.45}
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
      <Tray geometry={geometry} isOwn={false} count={getCount(position.opposing, offIndex)} />
      <Tray
        geometry={geometry}
        isOwn
        count={getCount(position.own, offIndex)}
        isDestination={destinations.includes(offIndex)}
      />
    </Svg>
  );
}
