import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useOpenProfile } from '../../navigation/useOpenProfile';
import type { AvatarUser } from './Avatar';

interface UserProfileLinkProps {
  user: AvatarUser;
  /** The user's avatar, name or both. */
  children: ReactNode;
  /** The user's name by default. */
  accessibilityLabel?: string;
  className?: string;
}

/** Opens the profile of `user` on a tap. A deleted user has no profile, and gets no link. */
export function UserProfileLink({
  user,
  children,
  accessibilityLabel = user.displayName,
  className,
}: UserProfileLinkProps) {
  const openProfile = useOpenProfile();

  if (user.isDeleted) {
    return <View className={className}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => openProfile(user.id)}
      className={clsx('active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}
