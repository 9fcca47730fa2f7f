import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  isPadded?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  onLongPress,
  accessibilityLabel,
  isPadded = true,
  className,
}: CardProps) {
  const cardClassName = clsx(
    'overflow-hidden rounded-card bg-cardBackground',
    isPadded && 'p-4',
    className,
  );
  if (!onPress) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      className={clsx(cardClassName, 'active:bg-elevatedBackground')}
    >
      {children}
    </Pressable>
  );
}
