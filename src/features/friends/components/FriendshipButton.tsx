import type { Schema } from '../../../shared/api/schema';
import { useFriendshipStates } from '../hooks/useFriendshipStates';
import { FriendshipStateButton } from './FriendshipStateButton';

/** The friendship action of another user's profile. It loads its own state. */
export function FriendshipButton({ user }: { user: Schema<'UserSummary'> }) {
  const { getState, isLoading } = useFriendshipStates([user.id]);
  const state = getState(user.id);

  // Sending a request is safe in every state, so it is also the action when loading has failed.
  return (
    <FriendshipStateButton
      hasIcon
      user={user}
      state={state ?? 'none'}
      isBusy={!state && isLoading}
    />
  );
}
