import { t } from 'i18next';
import { confirmAction } from '../../../../shared/components/sheet/confirmAction';
import { type MenuItem, showMenu } from '../../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { getAccount } from '../../../../shared/session/sessionStore';
import { showReportSheet } from '../../../safety/components/showReportSheet';
import {
  copyText,
  deleteReply,
  deleteTopic,
  setTopicMuted,
  sharePost,
} from '../../services/postActions';
import type { Reply, Topic } from '../../types';

function createItem(label: string, icon: MenuItem['icon'], run: () => Promise<void>): MenuItem {
  return { label, icon, onPress: () => void run().catch(showErrorToast) };
}

function createDeleteItem(scope: 'topic' | 'replies', deletePost: () => Promise<void>): MenuItem {
  const item = createItem(t(`forum:${scope}.delete`), 'trash-outline', async () => {
    const isConfirmed = await confirmAction({
      title: t(`forum:${scope}.deleteTitle`),
      message: t(`forum:${scope}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePost();
    }
  });
  return { ...item, isDestructive: true };
}

function createReportItem(label: string, type: 'topic' | 'reply', id: string): MenuItem {
  return {
    label,
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => showReportSheet({ type, id }),
  };
}

interface TopicMenuHandlers {
  onShowStart: () => void;
  onEdit: () => void;
  onDeleted: () => void;
}

export function showTopicMenu(topic: Topic, { onShowStart, onEdit, onDeleted }: TopicMenuHandlers) {
  const { id, isMuted, body, replyCount } = topic;
  const isOwn = topic.author.id === getAccount().id;
  showMenu({
    items: [
      replyCount > 0 && {
        label: t('forum:topic.goToStart'),
        icon: 'arrow-up-outline',
        onPress: onShowStart,
      },
      createItem(t('forum:topic.share'), 'share-outline', () => sharePost(topic)),
      body !== '' && createItem(t('forum:post.copy'), 'copy-outline', () => copyText(body)),
      createItem(
        t(isMuted ? 'forum:topic.unmute' : 'forum:topic.mute'),
        isMuted ? 'notifications-outline' : 'notifications-off-outline',
        () => setTopicMuted(id, !isMuted),
      ),
      isOwn && { label: t('forum:topic.edit'), icon: 'create-outline', onPress: onEdit },
      isOwn && replyCount === 0 && createDeleteItem('topic', () => deleteTopic(id).then(onDeleted)),
      !isOwn && createReportItem(t('forum:topic.report'), 'topic', id),
    ],
  });
}

export function showReplyMenu(reply: Reply, topicTitle: string, onEdit: () => void) {
  const { id, topicId } = reply;
  const isOwn = reply.author.id === getAccount().id;
  showMenu({
    items: [
      createItem(t('forum:replies.share'), 'share-outline', () =>
        sharePost({ id: topicId, title: topicTitle }, reply.sequence),
      ),
      createItem(t('forum:post.copy'), 'copy-outline', () => copyText(reply.body)),
      isOwn && { label: t('forum:replies.edit'), icon: 'create-outline', onPress: onEdit },
      isOwn && createDeleteItem('replies', () => deleteReply(topicId, id)),
      !isOwn && createReportItem(t('forum:replies.report'), 'reply', id),
    ],
  });
}
