import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../../shared/theme/tokens';
import type { SceneGeometry } from './sceneGeometry';

interface PartProps {
  geometry: SceneGeometry;
}

const crowdColors = [colors.primary, colors.primaryStrong, colors.opponentPiece, colors.ownPiece];
const hoardingHeight = 15;
const horizonOffset = 16;

function createRange(length: number): number[] {
  return Array.from({ length: Math.max(0, Math.ceil(length)) }, (_, index) => index);
}

/** Rows of spectators, drawn as dotted lines whose patterns differ so that they look irregular. */
function Crowd({ geometry: { width, goalLineY } }: PartProps) {
  const bottom = goalLineY - horizonOffset - hoardingHeight;
  const rowCount = bottom / 9;
  return createRange(rowCount).flatMap((row) =>
    crowdColors.map((color, colorIndex) => (
      <Path
        key={`${row}/${color}`}
        d={`M${-((row * 37 + colorIndex * 53) % 41)} ${bottom - 6 - row * 9}H${width}`}
        stroke={color}
        strokeOpacity={0.34 * (1 - row / rowCount)}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={[0.1, 17 + ((row + colorIndex * 3) % 7) * 3, 0.1, 23 + colorIndex * 6]}
      />
    )),
  );
}

function Floodlights({ geometry: { width, height, goalTop } }: PartProps) {
  const glowId = useId();
  const beamId = useId();
  const y = Math.max(84, goalTop - 62);
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.white} stopOpacity={0.75} />
          <Stop offset={0.3} stopColor={colors.primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primaryStrong} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={beamId} x1="0%" y1="0%" x2="30%" y2="100%">
          <Stop offset={0} stopColor={colors.white} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[`translate(30 ${y})`, `translate(${width - 30} ${y}) scale(-1 1)`].map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={`M-14 4L14 0L${width * 0.8} ${height * 0.62}H10z`} fill={`url(#${beamId})`} />
          <Circle r={84} fill={`url(#${glowId})`} />
          <Path
            d="M-12-3l26-5M-11 5l26-5"
            stroke={colors.white}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeDasharray={[0.1, 8]}
          />
        </G>
      ))}
    </>
  );
}

function Pitch({ geometry }: PartProps) {
  const { width, height, goalLineY, pitchHeight, spotY, ballSize } = geometry;
  const shadeId = useId();
  const top = goalLineY - horizonOffset;
  // Mown stripes widen toward the viewer.
  const getStripeY = (index: number) => top + (height - top) * (index / 8) ** 1.6;
  return (
    <>
      <Defs>
        <RadialGradient id={shadeId} cx="50%" cy="25%" rx="80%" ry="85%" fx="50%" fy="25%">
          <Stop offset={0.3} stopColor={colors.backgroundInset} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.backgroundInset} stopOpacity={0.6} />
        </RadialGradient>
      </Defs>
      <Rect
        transform={`translate(0 ${top - hoardingHeight})`}
        width={width}
        height={hoardingHeight}
        fill={colors.primaryDeep}
      />
      <Path
        d={`M6 ${top - hoardingHeight / 2}H${width}`}
        stroke={colors.primaryStrong}
        strokeOpacity={0.55}
        strokeWidth={5}
        strokeDasharray={[34, 6, 10, 22]}
      />
      <Rect
        transform={`translate(0 ${top})`}
        width={width}
        height={height - top}
        fill={colors.pitchLight}
      />
      {[0, 2, 4, 6].map((index) => (
        <Rect
          key={index}
          transform={`translate(0 ${getStripeY(index)})`}
          width={width}
          height={getStripeY(index + 1) - getStripeY(index)}
          fill={colors.pitchDark}
          fillOpacity={0.35}
        />
      ))}
      <Path
        d={`M0 ${goalLineY}H${width}M0 ${goalLineY + pitchHeight * 0.22}H${width}`}
        stroke={colors.white}
        strokeOpacity={0.7}
        strokeWidth={2}
      />
      <Ellipse
        cx={width / 2}
        cy={spotY + ballSize * 0.46}
        rx={ballSize * 0.42}
        ry={ballSize * 0.13}
        fill={colors.white}
        fillOpacity={0.8}
      />
      <Rect
        transform={`translate(0 ${top})`}
        width={width}
        height={height - top}
        fill={`url(#${shadeId})`}
      />
    </>
  );
}

function Goal({ geometry: { goalLeft, goalTop, goalWidth, goalHeight, goalLineY } }: PartProps) {
  const goalRight = goalLeft + goalWidth;
  const depth = 13;
  const meshSize = goalWidth / 30;
  const meshPath = [
    ...createRange(30).map(
      (index) => `M${goalLeft + index * meshSize} ${goalTop}V${goalLineY - depth}`,
    ),
    ...createRange((goalHeight - depth) / meshSize).map(
      (index) => `M${goalLeft} ${goalTop + index * meshSize}H${goalRight}`,
    ),
  ].join('');
  const backPath =
    `M${goalLeft} ${goalLineY}l${depth} ${-depth}H${goalRight - depth}l${depth} ${depth}` +
    `M${goalLeft} ${goalTop}l${depth} ${depth}V${goalLineY - depth}M${goalRight} ${goalTop}l${-depth} ${depth}V${goalLineY - depth}`;
  return (
    <G fill="none" stroke={colors.white} strokeLinejoin="round">
      <Rect
        transform={`translate(${goalLeft} ${goalTop})`}
        width={goalWidth}
        height={goalHeight}
        stroke="none"
        fill={colors.backgroundInset}
        fillOpacity={0.5}
      />
      <Path d={meshPath} strokeOpacity={0.22} strokeWidth={0.8} />
      <Path d={backPath} strokeOpacity={0.4} strokeWidth={1.4} />
      <Path
        d={`M${goalLeft} ${goalLineY + 1}V${goalTop}H${goalRight}V${goalLineY + 1}`}
        strokeWidth={6}
      />
    </G>
  );
}

/** The still part of the scene. */
export function Stadium({ geometry }: PartProps) {
  return (
    <Svg aria-hidden width={geometry.width} height={geometry.height}>
      <Rect width={geometry.width} height={geometry.height} fill={colors.boardSurface} />
      <Crowd geometry={geometry} />
      <Pitch geometry={geometry} />
      <Floodlights geometry={geometry} />
      <Goal geometry={geometry} />
    </Svg>
  );
}
