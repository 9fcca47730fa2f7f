import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '../../../shared/components/LinkedText';
import { Text } from '../../../shared/components/Text';
import { Avatar, type AvatarUser } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { RankBadge } from '../../../shared/components/users/RankBadge';
import { getDisplayName } from '../../../shared/format/users';

interface CommentLayoutProps {
  author: AvatarUser & { rankTier: number };
  text: string;
  time?: string;
  /** A button at the end of the author line. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** The layout of a sent or unsent comment. */
export function CommentLayout({ author, text, time, trailing, footer }: CommentLayoutProps) {
  const name = getDisplayName(author);

  return (
    <View>
      <View className="flex-row items-start">
        <UserProfileLink
          user={author}
          accessibilityLabel={time ? `${name}, ${time}` : name}
          className="min-h-11 flex-1 flex-row items-start gap-2.5"
        >
          <Avatar user={author} size={36} />
          {/* The text overlaps this padding, so it follows the name at any font scale. */}
          <View className="flex-1 flex-row items-center gap-1.5 pb-5">
            <Text
              variant="label"
              color={author.isDeleted ? 'textTertiary' : 'textPrimary'}
              numberOfLines={1}
              className="shrink"
            >
              {name}
            </Text>
            {!author.isDeleted && <RankBadge tier={author.rankTier} />}
            <Text variant="meta" className="shrink-0">
              {time}
            </Text>
          </View>
        </UserProfileLink>
        {trailing}
      </View>
      <View className="-mt-5 ml-[46px] gap-1.5">
        <LinkedText color="textSecondary" className="mr-8">
          {text}
        </LinkedText>
        {footer}
      </View>
    </View>
  );
}
