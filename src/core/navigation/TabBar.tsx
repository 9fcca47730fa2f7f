import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useUnreadMessageTotal } from '../../features/messages/hooks/useUnreadMessageTotal';
import { MinimizedRoom } from '../../features/rooms/components/MinimizedRoom';
import { useHasActiveRoom } from '../../features/rooms/hooks/useHasActiveRoom';
import { Gradient } from '../../shared/components/Gradient';
import { useSafeBottomMargin } from '../../shared/components/layout/bottomInset';
import type { TabName } from '../../shared/navigation/types';
import { colors, layout, shadows } from '../../shared/theme/tokens';
import { TabButton } from './TabButton';

/** The floating tab bar, with the minimized room above it. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const paddingBottom = useSafeBottomMargin();
  const hasActiveRoom = useHasActiveRoom();
  const unreadMessageCount = useUnreadMessageTotal();

  function selectTab(name: string, key: string) {
    // Lists listen for tabPress on their own tab, to scroll to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-4"
      style={{ paddingBottom, gap: layout.floatingGap }}
    >
      <Gradient
        direction="vertical"
        colors={[colors.background, colors.background, colors.background]}
        opacities={[0, 0.9, 1]}
      />
      {hasActiveRoom && (
        <View className="px-1" style={{ height: layout.minimizedRoomHeight }}>
          <MinimizedRoom />
        </View>
      )}
      <View
        role="tablist"
        className="flex-row rounded-full border border-divider bg-floatingBackground px-1.5"
        style={{ height: layout.tabBarHeight, boxShadow: shadows.floating }}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            isFocused={index === state.index}
            badgeCount={name === 'Messages' ? unreadMessageCount : 0}
            onPress={() => selectTab(name, key)}
          />
        ))}
      </View>
    </View>
  );
}
