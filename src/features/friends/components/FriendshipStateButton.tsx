import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { Skeleton } from '../../../shared/components/states/Skeleton';
import { getFirstName } from '../../../shared/format/users';
import { useFriendshipCommand } from '../hooks/useFriendshipCommand';
import { friendshipCommands, type FriendshipState } from '../services/friendsApi';

interface FriendshipStateButtonProps {
  user: Schema<'UserSummary'>;
  /** Unset while it loads. */
  state: FriendshipState | undefined;
  hasIcon?: boolean;
  className?: string;
}

const appearances = {
  none: { variant: 'primary', icon: 'person-add' },
  requestSent: { variant: 'secondary', icon: 'time-outline' },
  requestReceived: { variant: 'primary', icon: 'mail' },
  friends: { variant: 'secondary', icon: 'checkmark' },
} as const;

/** Shows a friendship's state, and offers the next step from it. */
export function FriendshipStateButton({
  user,
  state,
  hasIcon = false,
  className,
}: FriendshipStateButtonProps) {
  const { t } = useTranslation('friends');
  const { runCommand, pendingCommand } = useFriendshipCommand(user);
  const displayedState = pendingCommand ? friendshipCommands[pendingCommand].expectedState : state;
  if (!displayedState) {
    return <Skeleton className={clsx('h-10 rounded-full', className)} />;
  }
  const { variant, icon } = appearances[displayedState];
  const label = t(`states.${displayedState}`);
  const name = getFirstName(user);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('cancelTitle', { name }),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('keepRequest'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runCommand('deleteRequest');
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('unfriendTitle', { name }),
      message: t('unfriendMessage'),
      confirmLabel: t('actions.unfriend'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runCommand('removeFriend');
    }
  }

  function showResponseMenu() {
    showMenu({
      title: t('respondTitle', { name }),
      items: [
        {
          label: t('actions.accept'),
          icon: 'checkmark',
          onPress: () => runCommand('acceptRequest'),
        },
        { label: t('actions.decline'), icon: 'close', onPress: () => runCommand('deleteRequest') },
      ],
    });
  }

  const pressHandlers: Record<FriendshipState, () => void> = {
    none: () => runCommand('sendRequest'),
    requestSent: () => void confirmCancellation(),
    requestReceived: showResponseMenu,
    friends: () => void confirmRemoval(),
  };

  return (
    <Button
      size="small"
      variant={variant}
      icon={hasIcon ? icon : undefined}
      label={label}
      accessibilityLabel={t('labelWithName', { label, name: user.displayName })}
      onPress={pressHandlers[displayedState]}
      className={className}
    />
  );
}
