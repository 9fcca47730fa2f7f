import clsx from 'clsx';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { formatNumber } from '../../../shared/format/numbers';
import { useAccountId } from '../../../shared/session/sessionStore';

export function LeaderboardRow({ rank, user, score }: Schema<'LeaderboardEntry'>) {
  const isOwn = user.id === useAccountId();
  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center gap-1 rounded-card pl-2 pr-4',
        isOwn && 'bg-cardBackground',
      )}
    >
      <Text variant="label" color={isOwn ? 'primary' : 'textTertiary'} className="min-w-7">
        {rank}
      </Text>
      <UserRow
        user={user}
        avatarSize={40}
        trailing={<Text variant="bodyStrong">{formatNumber(score)}</Text>}
        className="flex-1"
      />
    </View>
  );
}
