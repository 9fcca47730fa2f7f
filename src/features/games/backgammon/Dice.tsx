import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomInRotate } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';
import { colors } from '../../../shared/theme/tokens';
import type { Geometry } from './geometry';
import type { Move } from './position';

/** The cells of a 3 × 3 grid that hold a pip, by value minus 1. */
const pipCells = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

/** A die of 40 × 40 units, inside an `Svg`. */
export function DieShape({ value, color }: { value: number; color: string }) {
  return (
    <>
      <Rect width={40} height={40} rx={9} fill={color} />
      {pipCells[value - 1]?.map((cell) => (
        <Circle
          key={cell}
          cx={10.5 + (cell % 3) * 9.5}
          cy={10.5 + Math.floor(cell / 3) * 9.5}
          r={3.6}
          fill={colors.background}
        />
      ))}
    </>
  );
}

interface DiceProps {
  geometry: Geometry;
  dice: number[];
  /** The unconfirmed moves, whose dice are shown as used. */
  moves: Move[];
  isOwn: boolean;
}

/** The roll, in the roller's color and on their right-hand half of the board. */
export function Dice({ geometry, dice, moves, isOwn }: DiceProps) {
  const { t } = useTranslation('games');
  const size = dice.length > 2 ? 30 : 36;

  return (
    <View
      className="pointer-events-none absolute inset-y-0 flex-row items-center justify-center"
      style={{
        left: geometry.getArea(isOwn ? 6 : 12).left,
        width: 6 * geometry.columnWidth,
        gap: dice.length > 2 ? 4 : 9,
      }}
    >
      {dice.map((value, index) => {
        const isUsed =
          index - dice.indexOf(value) < moves.filter(({ die }) => die === value).length;
        return (
          <Animated.View key={index} entering={ZoomInRotate}>
            <View
              accessible
              role="img"
              aria-label={t(isUsed ? 'backgammon.usedDie' : 'backgammon.die', { value })}
              style={{ opacity: isUsed ? 0.25 : 1 }}
            >
              <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
                <DieShape value={value} color={isOwn ? colors.ownPiece : colors.opponentPiece} />
              </Svg>
            </View>
          </Animated.View>
        );
      })}
    </View>
  );
}
