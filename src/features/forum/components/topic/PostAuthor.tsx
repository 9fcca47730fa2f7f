import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { useRelativeTime } from '../../../../shared/hooks/useRelativeTime';
import type { Reply } from '../../types';

interface PostAuthorProps {
  post: Pick<Reply, 'author' | 'createdAt' | 'editedAt'>;
  trailing?: ReactNode;
}

export function PostAuthor({ post, trailing }: PostAuthorProps) {
  const { t } = useTranslation(['forum', 'common']);
  const time = useRelativeTime(post.createdAt);
  const subtitle = post.editedAt ? time + t('detailSeparator') + t('common:edited') : time;

  return <UserRow user={post.author} subtitle={subtitle} trailing={trailing} />;
}
