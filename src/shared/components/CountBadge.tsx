import clsx from 'clsx';
import { View } from 'react-native';
import { formatBadgeCount } from '../format/numbers';
import { Text } from './Text';

/** An unread count; nothing for 0. The parent control includes the count in its label. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count <= 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-[5px]',
        className,
      )}
    >
      <Text variant="captionStrong" color="textOnPrimary" maxFontSizeMultiplier={1.2}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
