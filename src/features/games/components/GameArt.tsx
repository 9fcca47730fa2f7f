import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../shared/theme/tokens';
import { DieShape } from '../backgammon/Dice';
import type { GameType } from '../services/gamesApi';
import { BallShape } from '../shootout/BallShape';
import { PieceShape } from './PieceShape';

function BackgammonArt() {
  return (
    <>
      <Rect width={72} height={72} fill={colors.boardSurface} />
      <Path
        d="M0 0h18L9 32zM36 0h18l-9 32zM18 72h18l-9-32zM54 72h18l-9-32z"
        fill={colors.boardPointLight}
      />
      <Path
        d="M18 0h18l-9 32zM54 0h18l-9 32zM0 72h18L9 40zM36 72h18l-9-32z"
        fill={colors.boardPointDark}
      />
      <Rect width={72} height={72} rx={17} fill="none" stroke={colors.handle} strokeWidth={5} />
      <PieceShape isOwn={false} x={45} y={12} radius={8} />
      <PieceShape isOwn x={27} y={60} radius={8} />
      <PieceShape isOwn x={27} y={44} radius={8} />
      <G transform="translate(44 29) rotate(14) scale(0.56)">
        <DieShape value={5} color={colors.ownPiece} />
      </G>
    </>
  );
}

function ShootoutArt() {
  return (
    <>
      <Rect width={72} height={72} fill={colors.primaryDeep} />
      <Rect transform="translate(0 42)" width={72} height={30} fill={colors.pitchDark} />
      <Rect transform="translate(0 52)" width={72} height={12} fill={colors.pitchLight} />
      <Path
        d="M19 15v27M27.5 15v27M36 15v27M44.5 15v27M53 15v27M10 22h52M10 29h52M10 36h52"
        stroke={colors.white}
        strokeOpacity={0.3}
        strokeWidth={0.7}
      />
      <Path
        d="M10 43V15h52v28"
        fill="none"
        stroke={colors.white}
        strokeWidth={2.6}
        strokeLinejoin="round"
      />
      <G transform="translate(25 41) scale(0.55)">
        <BallShape />
      </G>
    </>
  );
}

/** The cells by row: `o` is an own disc, `x` an opposing one. */
const gridRows = ['...o', '..ox', '.oxx', 'oxox'];

function FourInARowArt() {
  return (
    <>
      <Rect width={72} height={72} fill={colors.selectedBackground} />
      {Array.from(gridRows.join(''), (cell, index) => {
        const x = 13.5 + (index % 4) * 15;
        const y = 13.5 + Math.floor(index / 4) * 15;
        return cell === '.' ? (
          <Circle key={index} cx={x} cy={y} r={6.3} fill={colors.boardSurface} />
        ) : (
          <PieceShape key={index} isOwn={cell === 'o'} x={x} y={y} radius={6.3} />
        );
      })}
    </>
  );
}

const artworks = {
  backgammon: <BackgammonArt />,
  penaltyShootout: <ShootoutArt />,
  fourInARow: <FourInARowArt />,
};

/** A game's square artwork. */
export function GameArt({ type, size }: { type: GameType; size: number }) {
  return (
    <View aria-hidden className="overflow-hidden" style={{ borderRadius: size * 0.24 }}>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        {artworks[type]}
      </Svg>
    </View>
  );
}
