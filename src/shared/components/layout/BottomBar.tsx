import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from './bottomInset';

/** The `footer` of a screen: its main actions, clear of the bottom inset. */
export function BottomBar({ children, className }: { children: ReactNode; className?: string }) {
  const paddingBottom = useBottomInset();
  return (
    <View className={clsx('gap-2 px-gutter pt-3', className)} style={{ paddingBottom }}>
      {children}
    </View>
  );
}
