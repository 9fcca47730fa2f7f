import type { ScreenProps } from '../../../shared/navigation/types';
import { ProfileView } from '../components/ProfileView';
import { useVisitRecording } from '../hooks/useVisitRecording';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  useVisitRecording(userId);
  return <ProfileView key={userId} userId={userId} />;
}
