import clsx from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

const maxDisplayedCount = 99;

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
        {count > maxDisplayedCount ? `${maxDisplayedCount}+` : count}
      </Text>
    </View>
  );
}
