import clsx from 'clsx';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Glow } from '../Glow';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A smaller form, for a sheet or a part of a screen. */
  isCompact?: boolean;
}

/** The layout of every state without content. It grows to fill its parent and centers itself. */
export function EmptyState({
  icon,
  iconColor = 'primary',
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View className={clsx('grow items-center justify-center px-5', isCompact ? 'py-4' : 'pb-10')}>
      <View className={clsx('items-center justify-center', isCompact ? 'h-24 w-24' : 'h-36 w-36')}>
        <Glow size={isCompact ? 96 : 144} />
        <Icon name={icon} size={isCompact ? 38 : 58} color={iconColor} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.15}
        className="mt-1 text-center"
      >
        {title}
      </Text>
      <Text color="textSecondary" className="mt-2.5 max-w-[310px] text-center">
        {message}
      </Text>
      {action && (
        <Button
          size={isCompact ? 'small' : 'large'}
          className={isCompact ? 'mt-5' : 'mt-6 min-w-60'}
          {...action}
        />
      )}
      {secondaryAction && (
        <Button variant="text" size="small" className="mt-2" {...secondaryAction} />
      )}
    </View>
  );
}
