import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { LinkedText } from '../../../shared/components/LinkedText';
import { Text } from '../../../shared/components/Text';
import { Avatar, type AvatarUser } from '../../../shared/components/users/Avatar';
import { RankBadge } from '../../../shared/components/users/RankBadge';
import { getDisplayName } from '../../../shared/format/users';
import { useOpenProfile } from '../../../shared/navigation/useOpenProfile';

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
  const openProfile = useOpenProfile();
  const name = getDisplayName(author);

  return (
    <View>
      <View className="flex-row items-start">
        <Pressable
          role={author.isDeleted ? undefined : 'button'}
          disabled={author.isDeleted}
          onPress={() => openProfile(author.id)}
          className="min-h-11 flex-1 flex-row items-start gap-2.5 active:opacity-70"
        >
          <Avatar user={author} size={36} />
          <View className="flex-1 flex-row items-center gap-1.5">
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
        </Pressable>
        {trailing}
      </View>
      <View className="-mt-5 ml-[46px] mr-8 gap-1.5">
        <LinkedText color="textSecondary">{text}</LinkedText>
        {footer}
      </View>
    </View>
  );
}
