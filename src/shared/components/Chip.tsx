import clsx from 'clsx';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `checkbox` for a toggle, such as an upvote; `radio` for one of several choices. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isDisabled = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'textOnPrimary' : 'textSecondary';
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      className={clsx(
        'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-[15px]',
        isSelected ? 'bg-primary' : 'bg-controlBackground',
        isDisabled && 'opacity-60',
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </PressableScale>
  );
}
