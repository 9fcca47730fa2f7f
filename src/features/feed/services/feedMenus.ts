import { t } from 'i18next';
import { removePagedItem } from '../../../shared/api/cacheUpdates';
import { confirmDeletion } from '../../../shared/components/sheet/confirmDeletion';
import { showMenu } from '../../../shared/components/sheet/showMenu';
import { showToast } from '../../../shared/components/toast/toastStore';
import { getAccount } from '../../../shared/session/sessionStore';
import { copyText } from '../../../shared/sharing/copyText';
import { shareLink } from '../../../shared/sharing/shareLink';
import { createReportItem } from '../../safety/components/createReportItem';
import { type Comment, deleteComment, deletePost, type FeedItem } from './feedApi';
import { feedKeys, removeListedPost, updatePost } from './feedCache';

function confirmPostDeletion(feedItemId: string, onDeleted?: () => void): void {
  const question = { title: t('feed:post.deleteTitle'), message: t('feed:post.deleteMessage') };
  confirmDeletion(question, async () => {
    await deletePost(feedItemId);
    removeListedPost(feedItemId);
    showToast(t('feed:post.deleted'));
    onDeleted?.();
  });
}

function confirmCommentDeletion(feedItemId: string, commentId: string): void {
  confirmDeletion({ title: t('feed:comments.deleteTitle') }, async () => {
    updatePost(feedItemId, await deleteComment(feedItemId, commentId));
    removePagedItem(feedKeys.comments(feedItemId), commentId);
    showToast(t('feed:comments.deleted'));
  });
}

export function showPostMenu(post: FeedItem, onDeleted?: () => void): void {
  const isOwn = post.author.id === getAccount().id;
  showMenu({
    items: [
      {
        label: t('common:actions.share'),
        icon: 'share-outline',
        onPress: () => shareLink(`/posts/${post.id}`),
      },
      !isOwn && createReportItem(t('feed:post.report'), { type: 'feedItem', id: post.id }),
      isOwn && {
        label: t('feed:post.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmPostDeletion(post.id, onDeleted),
      },
    ],
  });
}

export function showCommentMenu(feedItemId: string, comment: Comment): void {
  const isOwn = comment.author.id === getAccount().id;
  showMenu({
    items: [
      {
        label: t('common:actions.copy'),
        icon: 'copy-outline',
        onPress: () => copyText(comment.text, t('feed:comments.copied')),
      },
      !isOwn && createReportItem(t('feed:comments.report'), { type: 'comment', id: comment.id }),
      isOwn && {
        label: t('feed:comments.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmCommentDeletion(feedItemId, comment.id),
      },
    ],
  });
}
