import type { Schema } from '../../../shared/api/schema';
import { useFriendshipStates } from '../hooks/useFriendshipStates';
import { FriendshipStateButton } from './FriendshipStateButton';

/** The friendship action of another user's profile. It loads its own state. */
export function FriendshipButton({ user }: { user: Schema<'UserSummary'> }) {
  const getState = useFriendshipStates([user.id]);
  return <FriendshipStateButton hasIcon user={user} state={getState(user.id)} />;
}
