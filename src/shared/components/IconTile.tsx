import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tint } from './Tint';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon on a rounded square in its own color. */
export function IconTile({ icon, color = 'primary', size = 48 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Tint color={color} />
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
