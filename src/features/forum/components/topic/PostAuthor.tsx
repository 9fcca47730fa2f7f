import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { formatRelativeTime } from '../../../../shared/format/time';
import { useNow } from '../../../../shared/hooks/useNow';
import type { Reply } from '../../types';

interface PostAuthorProps {
  post: Pick<Reply, 'author' | 'createdAt' | 'editedAt'>;
  trailing?: ReactNode;
}

export function PostAuthor({ post, trailing }: PostAuthorProps) {
  const { t } = useTranslation(['forum', 'common']);
  const time = formatRelativeTime(post.createdAt, { now: useNow(60_000) });
  const subtitle = post.editedAt ? time + t('detailSeparator') + t('common:edited') : time;

  return <UserRow user={post.author} subtitle={subtitle} trailing={trailing} />;
}
