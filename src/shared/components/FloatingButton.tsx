import { gradients, layout, shadows } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { useBottomInset } from './layout/bottomInset';
import { PressableScale } from './PressableScale';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** The screen's create action. Render it last in a `Screen`; give the list `hasFloatingButton`. */
export function FloatingButton({ label, onPress, icon = 'add' }: FloatingButtonProps) {
  const bottomInset = useBottomInset();
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      className="absolute right-gutter items-center justify-center rounded-full"
      style={{
        bottom: bottomInset + layout.cardGap,
        width: layout.floatingButtonSize,
        height: layout.floatingButtonSize,
        boxShadow: shadows.primary,
      }}
    >
      <Gradient colors={gradients.primary} className="rounded-full" />
      <Icon name={icon} size={30} color="textOnPrimary" />
    </PressableScale>
  );
}
