import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import {
  AuthorSkeleton,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { formatRelativeTime } from '../../../shared/format/time';
import { useFriendshipCommand } from '../hooks/useFriendshipCommand';
import type { FriendshipCommand, RequestDirection } from '../services/friendsApi';

interface FriendRequestCardProps {
  request: Schema<'FriendRequest'>;
  direction: RequestDirection;
}

export function FriendRequestCard({ request, direction }: FriendRequestCardProps) {
  const { user, mutualFriendCount, createdAt } = request;
  const { t } = useTranslation('friends');
  const { runCommand, pendingCommand } = useFriendshipCommand(user);

  function renderButton(
    label: string,
    command: FriendshipCommand,
    variant: ButtonProps['variant'],
  ) {
    return (
      <Button
        size="small"
        variant={variant}
        label={label}
        accessibilityLabel={t('labelWithName', { label, name: user.displayName })}
        isBusy={pendingCommand === command}
        isDisabled={pendingCommand !== undefined && pendingCommand !== command}
        onPress={() => runCommand(command)}
        className="flex-1"
      />
    );
  }

  return (
    <Card className="gap-3.5">
      <UserRow
        user={user}
        avatarSize={48}
        subtitle={
          mutualFriendCount > 0
            ? t('mutualFriends', { count: mutualFriendCount })
            : `@${user.username}`
        }
        trailing={<Text variant="meta">{formatRelativeTime(createdAt, { isShort: true })}</Text>}
      />
      <View className="flex-row gap-2.5">
        {direction === 'received' ? (
          <>
            {renderButton(t('actions.accept'), 'acceptRequest', 'primary')}
            {renderButton(t('actions.decline'), 'deleteRequest', 'secondary')}
          </>
        ) : (
          renderButton(t('actions.cancel'), 'deleteRequest', 'secondary')
        )}
      </View>
    </Card>
  );
}

export function FriendRequestsSkeleton() {
  return (
    <SkeletonGroup count={3}>
      <Card className="gap-3.5">
        <AuthorSkeleton />
        <Skeleton className="h-10 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}
