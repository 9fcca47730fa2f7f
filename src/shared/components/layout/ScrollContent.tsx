import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl } from '../lists/useRefreshControl';
import { useScrollPaddingBottom } from './bottomInset';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  className?: string;
}

/** Scrolling content with the screen gutter and the bottom inset. */
export function ScrollContent({
  children,
  onRefresh,
  hasFloatingButton,
  className,
}: ScrollContentProps) {
  const paddingBottom = useScrollPaddingBottom(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className={clsx('grow px-gutter', className)}>{children}</View>
    </ScrollView>
  );
}
