import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The row that every header is laid out in, below the status bar. It has no background. */
export function HeaderBar({ children }: { children?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="pb-2" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center gap-1.5 px-gutter">{children}</View>
    </View>
  );
}
