import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Gradient } from '../../../shared/components/Gradient';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { gradients } from '../../../shared/theme/tokens';

/** How far the cover reaches below the header: to the middle of the avatar. */
const avatarOverlapHeight = 56;
/** The offline notice lies between the header and the avatar. */
const offlineNoticeHeight = 52;

interface ProfileCoverProps {
  scrollOffset: SharedValue<number>;
  /** The header. */
  children: ReactNode;
}

/** The gradient behind the header and the avatar. Scrolling shrinks it to the header. */
export function ProfileCover({ scrollOffset, children }: ProfileCoverProps) {
  const overlapHeight = avatarOverlapHeight + (useIsOnline() ? 0 : offlineNoticeHeight);
  const collapseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get(), 0, overlapHeight) }],
  }));

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, { bottom: -overlapHeight }, collapseStyle]}>
        <Gradient colors={gradients.profileCover} />
      </Animated.View>
      {children}
    </View>
  );
}
