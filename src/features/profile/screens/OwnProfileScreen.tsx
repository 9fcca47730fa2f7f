import { useAccountId } from '../../../shared/session/sessionStore';
import { ProfileView } from '../components/ProfileView';

export function OwnProfileScreen() {
  return <ProfileView isTab userId={useAccountId()} />;
}
