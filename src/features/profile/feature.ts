import type { Feature, SharedParamList } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { onTrophyAwarded } from '../ranks/onTrophyAwarded';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { UserProfileScreen } from './screens/UserProfileScreen';
import { VisitorsScreen } from './screens/VisitorsScreen';
import { invalidateOwnProfile } from './services/profileCache';

export interface ProfileParamList {
  UserProfile: SharedParamList['UserProfile'];
  EditProfile: undefined;
  Visitors: undefined;
}

export const profileFeature: Feature<ProfileParamList> = {
  routes: {
    UserProfile: { component: UserProfileScreen, path: 'users/:userId' },
    EditProfile: { component: EditProfileScreen },
    Visitors: { component: VisitorsScreen },
  },
  start: () => [
    onUserEvent('account.changed', invalidateOwnProfile),
    onTrophyAwarded(invalidateOwnProfile),
  ],
};
