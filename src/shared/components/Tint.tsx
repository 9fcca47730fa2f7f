import { View } from 'react-native';
import { type ColorName, colors } from '../theme/tokens';

/** Fills its parent, which must clip its corners, with a translucent layer of `color`. */
export function Tint({ color }: { color: ColorName }) {
  return (
    <View className="absolute inset-0 opacity-[0.13]" style={{ backgroundColor: colors[color] }} />
  );
}
