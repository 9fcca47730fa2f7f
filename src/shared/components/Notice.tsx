import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tint } from './Tint';

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  trailing?: ReactNode;
  className?: string;
}

/** A tinted strip for a condition that lasts, such as being offline. */
export function Notice({ icon, message, color = 'warning', trailing, className }: NoticeProps) {
  return (
    <View
      role="status"
      className={clsx(
        'min-h-10 flex-row items-center gap-2 overflow-hidden rounded-row px-3.5',
        className,
      )}
    >
      <Tint color={color} />
      <Icon name={icon} size={18} color={color} />
      <Text variant="metaStrong" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {trailing}
    </View>
  );
}
