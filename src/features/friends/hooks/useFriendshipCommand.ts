import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { getFirstName } from '../../../shared/format/users';
import { type FriendshipCommand, friendshipCommands } from '../services/friendsApi';
import { applyFriendship, invalidateFriends } from '../services/friendsCache';

interface FriendshipChange {
  target: Schema<'UserSummary'>;
  command: FriendshipCommand;
}

/** Changes the friendship with `user`. `pendingCommand` is set while a request is in flight. */
export function useFriendshipCommand(user: Schema<'UserSummary'>) {
  const { t } = useTranslation('friends');
  // The target is a variable, since a list row can be recycled while its confirmation is open.
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `friendship/${user.id}` },
    mutationFn: ({ target, command }: FriendshipChange) =>
      friendshipCommands[command].send(target.id),
    onSuccess(friendship, { target }) {
      applyFriendship(friendship);
      if (friendship.state === 'friends') {
        showToast(t('nowFriends', { name: getFirstName(target) }));
      }
    },
    onError(error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'friendRequestMissing', 'notFound')) {
        invalidateFriends();
      }
    },
  });

  return {
    runCommand: (command: FriendshipCommand) => mutate({ target: user, command }),
    pendingCommand: isPending && variables.target.id === user.id ? variables.command : undefined,
  };
}
