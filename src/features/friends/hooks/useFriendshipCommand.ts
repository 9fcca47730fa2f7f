import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { getFirstName } from '../../../shared/format/users';
import { type FriendshipCommand, friendshipCommands } from '../services/friendsApi';
import { applyFriendship, invalidateFriends } from '../services/friendsCache';

/** Changes the friendship with `user`. `pendingCommand` is set while a request is in flight. */
export function useFriendshipCommand(user: Schema<'UserSummary'>) {
  const { t } = useTranslation('friends');
  const { mutate, isPending, variables } = useMutation({
    // A change of key resets the pending state, for a list row that is recycled for another user.
    mutationKey: ['friendship', user.id],
    scope: { id: `friendship/${user.id}` },
    mutationFn: (command: FriendshipCommand) => friendshipCommands[command].send(user.id),
    onSuccess(friendship) {
      applyFriendship(friendship);
      if (friendship.state === 'friends') {
        showToast(t('nowFriends', { name: getFirstName(user) }));
      }
    },
    onError(error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'friendRequestMissing', 'notFound')) {
        invalidateFriends();
      }
    },
  });

  return { runCommand: mutate, pendingCommand: isPending ? variables : undefined };
}
