import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface FriendsParamList {
  FriendRequests: undefined;
  FindFriends: undefined;
}

export const friendsFeature: Feature<FriendsParamList> = {
  routes: {
    FriendRequests: { component: UnavailableScreen, path: 'friend-requests' },
    FindFriends: { component: UnavailableScreen },
  },
};
