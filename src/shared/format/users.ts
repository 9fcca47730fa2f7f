import { t } from 'i18next';

export interface NamedUser {
  displayName: string;
  isDeleted?: boolean;
}

export function getDisplayName(user: NamedUser): string {
  return user.isDeleted ? t('common:deletedUser') : user.displayName;
}

export function getFirstName(user: NamedUser): string {
  return user.isDeleted ? getDisplayName(user) : user.displayName.replace(/\s.*/su, '');
}

/** Returns the first letter or digit of up to `maxCount` words; empty if `name` has none. */
export function getInitials(name: string, maxCount: number): string {
  return (
    name
      .split(/\s+/)
      .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
      .slice(0, maxCount)
      .join('')
      .toUpperCase()
      // U+200C keeps Arabic initials from joining into a word.
      .replace(/^([\u0600-\u06ff])(?=.)/, '$1\u200c')
  );
}
