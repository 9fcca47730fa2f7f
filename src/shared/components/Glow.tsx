import clsx from 'clsx';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { type ColorName, colors } from '../theme/tokens';

interface GlowProps {
  size: number;
  color?: ColorName;
  opacity?: number;
  /** Offsets from the parent. Without them the parent's alignment positions the glow. */
  className?: string;
}

/** An absolutely positioned radial gradient that fades to transparent. */
export function Glow({ size, color = 'primaryDeep', opacity = 1, className }: GlowProps) {
  const id = useId();
  return (
    <View aria-hidden className={clsx('pointer-events-none absolute', className)}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
