import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { getDisplayName } from '../../../shared/format/users';

interface PostPreviewCardProps {
  children: ReactNode;
  user: Schema<'UserSummary'>;
  /** Follows the name, such as "replied 4 min ago". */
  detail?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A card that opens a topic or a reply. The avatar and name in its last line open the profile. */
export function PostPreviewCard({
  children,
  user,
  detail,
  trailing,
  onPress,
}: PostPreviewCardProps) {
  return (
    <Card isPadded={false}>
      <Pressable role="button" onPress={onPress} className="gap-2 px-4 pt-4 active:opacity-70">
        {children}
      </Pressable>
      <View className="flex-row pb-1.5">
        <UserProfileLink user={user} className="min-h-11 shrink flex-row items-center gap-2.5 pl-4">
          <Avatar user={user} size={24} />
          <Text variant="meta" color="textSecondary" numberOfLines={1} className="shrink">
            {getDisplayName(user)}
          </Text>
        </UserProfileLink>
        <Pressable
          role="button"
          onPress={onPress}
          className="grow flex-row items-center justify-between gap-2.5 pl-1 pr-4 active:opacity-70"
        >
          <Text variant="meta">{detail}</Text>
          {trailing}
        </Pressable>
      </View>
    </Card>
  );
}
