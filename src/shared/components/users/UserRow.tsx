import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getDisplayName } from '../../format/users';
import { useOpenProfile } from '../../navigation/useOpenProfile';
import type { ColorName } from '../../theme/tokens';
import { Text } from '../Text';
import { Avatar, type AvatarUser } from './Avatar';
import { RankBadge } from './RankBadge';

interface UserRowProps {
  user: AvatarUser & { rankTier?: number };
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Controls or text at the end of the row, outside the link. */
  trailing?: ReactNode;
  avatarSize?: number;
  /** Replaces the default action, which opens the profile. `null` makes the row static. */
  onPress?: (() => void) | null;
  className?: string;
}

/** A list row or an author line: avatar, name, rank badge and subtitle. */
export function UserRow({
  user,
  subtitle,
  subtitleColor,
  trailing,
  avatarSize = 38,
  onPress,
  className,
}: UserRowProps) {
  const openProfile = useOpenProfile();
  const name = getDisplayName(user);
  const isStatic = onPress === null || (user.isDeleted && !onPress);
  const contentClassName = 'min-h-11 flex-1 flex-row items-center gap-2.5';

  const content = (
    <>
      <Avatar user={user} size={avatarSize} />
      <View className="flex-1 items-start">
        <View className="max-w-full flex-row items-center gap-1.5">
          <Text
            variant="bodyStrong"
            color={user.isDeleted ? 'textTertiary' : 'textPrimary'}
            numberOfLines={1}
            className="shrink"
          >
            {name}
          </Text>
          {!user.isDeleted && user.rankTier !== undefined && <RankBadge tier={user.rankTier} />}
        </View>
        {subtitle ? (
          <Text variant="meta" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      {isStatic ? (
        <View className={contentClassName}>{content}</View>
      ) : (
        <Pressable
          role="button"
          aria-label={subtitle ? `${name}, ${subtitle}` : name}
          onPress={onPress ?? (() => openProfile(user.id))}
          className={clsx(contentClassName, 'active:opacity-70')}
        >
          {content}
        </Pressable>
      )}
      {trailing}
    </View>
  );
}
