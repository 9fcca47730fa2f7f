import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { FeedScreen } from '../../features/feed/screens/FeedScreen';
import { ForumScreen } from '../../features/forum/screens/ForumScreen';
import { MessagesScreen } from '../../features/messages/screens/MessagesScreen';
import { OwnProfileScreen } from '../../features/profile/screens/OwnProfileScreen';
import { useHasActiveRoom } from '../../features/rooms/hooks/useHasActiveRoom';
import { RoomsScreen } from '../../features/rooms/screens/RoomsScreen';
import { BottomEdgeContext, useSafeBottomMargin } from '../../shared/components/layout/bottomInset';
import { TabHeaderActionsContext } from '../../shared/components/layout/TabHeader';
import type { TabParamList } from '../../shared/navigation/types';
import { layout } from '../../shared/theme/tokens';
import { TabBar } from './TabBar';
import { TabHeaderActions } from './TabHeaderActions';

const Tabs = createBottomTabNavigator<TabParamList>();
const headerActions = <TabHeaderActions />;

export function TabNavigator() {
  const roomHeight = useHasActiveRoom() ? layout.minimizedRoomHeight + layout.floatingGap : 0;
  const inset = useSafeBottomMargin() + layout.tabBarHeight + roomHeight;
  const bottomEdge = useMemo(() => ({ inset, dockHeight: 0 }), [inset]);

  return (
    <BottomEdgeContext value={bottomEdge}>
      <TabHeaderActionsContext value={headerActions}>
        <Tabs.Navigator
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tabs.Screen name="Feed" component={FeedScreen} />
          <Tabs.Screen name="Forum" component={ForumScreen} />
          <Tabs.Screen name="Rooms" component={RoomsScreen} />
          <Tabs.Screen name="Messages" component={MessagesScreen} />
          <Tabs.Screen name="Profile" component={OwnProfileScreen} />
        </Tabs.Navigator>
      </TabHeaderActionsContext>
    </BottomEdgeContext>
  );
}
