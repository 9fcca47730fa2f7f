import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const largePhoneInsets = { top: 47, right: 0, bottom: 24, left: 0 };
const smallPhoneInsets = { top: 24, right: 0, bottom: 16, left: 0 };
const minLargePhoneHeight = 700;

/** Provides the safe-area insets of a phone of the window's height. A browser reports none. */
export function PhoneInsetsProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const insets = height >= minLargePhoneHeight ? largePhoneInsets : smallPhoneInsets;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
