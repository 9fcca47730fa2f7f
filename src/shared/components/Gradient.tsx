import clsx from 'clsx';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientColors } from '../theme/tokens';

const endPoints = {
  diagonal: { x2: '100%', y2: '100%' },
  horizontal: { x2: '100%', y2: '0%' },
  vertical: { x2: '0%', y2: '100%' },
};

interface GradientProps {
  colors: GradientColors;
  /** One opacity per color, 1 by default. */
  opacities?: readonly number[];
  direction?: keyof typeof endPoints;
  /** Corner radius classes that match the parent's. */
  className?: string;
}

/** Fills its parent with a linear gradient. Render it as the first child. */
export function Gradient({ colors, opacities, direction = 'diagonal', className }: GradientProps) {
  const id = useId();
  return (
    <View
      aria-hidden
      className={clsx('pointer-events-none absolute inset-0 overflow-hidden', className)}
    >
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0%" y1="0%" {...endPoints[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
