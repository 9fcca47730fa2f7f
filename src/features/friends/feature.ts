import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { FindFriendsScreen } from './screens/FindFriendsScreen';
import { FriendRequestsScreen } from './screens/FriendRequestsScreen';
import { applyFriendship } from './services/friendsCache';

export interface FriendsParamList {
  FriendRequests: undefined;
  FindFriends: undefined;
}

export const friendsFeature: Feature<FriendsParamList> = {
  routes: {
    FriendRequests: { component: FriendRequestsScreen, path: 'friend-requests' },
    FindFriends: { component: FindFriendsScreen, path: 'find-friends' },
  },
  start: () => [onUserEvent('friendship.changed', (event) => applyFriendship(event.friendship))],
};
