import { View } from 'react-native';
import { Gradient } from '../../../shared/components/Gradient';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { gradients } from '../../../shared/theme/tokens';

interface MedalProps {
  icon: IconName;
  size: number;
  isLocked?: boolean;
}

/** A decorative gold disc, or a gray one with a lock. */
export function Medal({ icon, size, isLocked = false }: MedalProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-elevatedBackground"
      style={{ width: size, height: size }}
    >
      {!isLocked && <Gradient colors={gradients.gold} className="rounded-full" />}
      <View
        className="absolute rounded-full border-[1.5px] border-background/25"
        style={{ width: size * 0.84, height: size * 0.84 }}
      />
      <Icon name={icon} size={size * 0.44} color={isLocked ? 'textTertiary' : 'background'} />
      {isLocked && (
        <View className="absolute -bottom-1 -right-1 rounded-full bg-cardBackground p-1">
          <Icon name="lock-closed" size={13} color="textTertiary" />
        </View>
      )}
    </View>
  );
}
