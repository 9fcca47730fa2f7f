import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useRelativeTime } from '../../../shared/hooks/useRelativeTime';
import type { Comment } from '../services/feedApi';
import { showCommentMenu } from '../services/feedMenus';
import { CommentLayout } from './CommentLayout';

interface CommentRowProps {
  feedItemId: string;
  comment: Comment;
}

export const CommentRow = memo(function CommentRow({ feedItemId, comment }: CommentRowProps) {
  const { t } = useTranslation('feed');
  const time = useRelativeTime(comment.createdAt, { isShort: true });

  return (
    <CommentLayout
      author={comment.author}
      text={comment.text}
      time={time}
      trailing={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          iconSize={18}
          color="textTertiary"
          label={t('comments.options')}
          onPress={() => showCommentMenu(feedItemId, comment)}
          className="-mr-3 -mt-3"
        />
      }
    />
  );
});
