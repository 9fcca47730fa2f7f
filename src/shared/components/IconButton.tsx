import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { formatBadgeCount } from '../format/numbers';
import { type ColorName, gradients } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain' | 'primary';
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

/** A round button, 44 points wide. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = variant === 'primary' ? 'textOnPrimary' : 'textPrimary',
  iconSize = 22,
  badgeCount = 0,
  isDisabled = false,
  className,
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={
        badgeCount > 0
          ? t('labelWithCount', { label, countText: formatBadgeCount(badgeCount) })
          : label
      }
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        variant === 'filled' && 'bg-controlBackground',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {variant === 'primary' && <Gradient colors={gradients.primary} className="rounded-full" />}
      <Icon name={icon} size={iconSize} color={color} />
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </PressableScale>
  );
}
