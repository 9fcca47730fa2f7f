import clsx from 'clsx';
import { ActivityIndicator, View } from 'react-native';
import { type ColorName, colors, gradients, shadows } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const variants = {
  primary: { background: 'bg-primaryStrong', color: 'textOnPrimary' },
  secondary: { background: 'bg-elevatedBackground', color: 'textPrimary' },
  destructive: { background: 'bg-elevatedBackground', color: 'destructive' },
  text: { background: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, such as "Join Half-time talk" for "Join". */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { background, color } = variants[variant];
  const isLarge = size === 'large';
  const isPrimary = variant === 'primary';

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isLarge ? 0 : 2}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'min-h-[54px] px-6' : 'min-h-10 px-4',
        background,
        isDisabled && 'opacity-40',
        className,
      )}
      style={isPrimary && !isDisabled ? { boxShadow: shadows.primary } : undefined}
    >
      {isPrimary && <Gradient colors={gradients.primary} className="rounded-full" />}
      <View className={clsx('max-w-full flex-row items-center gap-2', isBusy && 'opacity-0')}>
        {icon && <Icon name={icon} size={isLarge ? 20 : 17} color={color} />}
        <Text
          variant={isLarge ? 'button' : 'label'}
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <View aria-hidden className="absolute">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </PressableScale>
  );
}
