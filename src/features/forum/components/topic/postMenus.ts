import { t } from 'i18next';
import { confirmDeletion } from '../../../../shared/components/sheet/confirmDeletion';
import { type MenuItem, showMenu } from '../../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { getAccount } from '../../../../shared/session/sessionStore';
import { copyText } from '../../../../shared/sharing/copyText';
import { shareLink } from '../../../../shared/sharing/shareLink';
import { createReportItem } from '../../../safety/components/createReportItem';
import { deleteOwnReply, deleteOwnTopic, changeTopicMute } from '../../services/postActions';
import type { Reply, Topic } from '../../types';

function createCopyItem(text: string): MenuItem {
  return {
    label: t('forum:post.copy'),
    icon: 'copy-outline',
    onPress: () => copyText(text, t('forum:post.copied')),
  };
}

function createDeleteItem(scope: 'topic' | 'replies', deletePost: () => Promise<void>): MenuItem {
  const question = {
    title: t(`forum:${scope}.deleteTitle`),
    message: t(`forum:${scope}.deleteMessage`),
  };

  return {
    label: t(`forum:${scope}.delete`),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => confirmDeletion(question, deletePost),
  };
}

interface TopicMenuHandlers {
  onShowStart: () => void;
  onDeleted: () => void;
}

export function showTopicMenu(topic: Topic, { onShowStart, onDeleted }: TopicMenuHandlers) {
  const { id, isMuted, body, replyCount } = topic;
  const isOwn = topic.author.id === getAccount().id;
  showMenu({
    items: [
      replyCount > 0 && {
        label: t('forum:topic.goToStart'),
        icon: 'arrow-up-outline',
        onPress: onShowStart,
      },
      {
        label: t('forum:topic.share'),
        icon: 'share-outline',
        onPress: () => shareLink(`/topics/${id}`, topic.title),
      },
      body !== '' && createCopyItem(body),
      {
        label: t(isMuted ? 'forum:topic.unmute' : 'forum:topic.mute'),
        icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
        onPress: () => void changeTopicMute(id, !isMuted).catch(showErrorToast),
      },
      isOwn &&
        replyCount === 0 &&
        createDeleteItem('topic', () => deleteOwnTopic(id).then(onDeleted)),
      !isOwn && createReportItem(t('forum:topic.report'), { type: 'topic', id }),
    ],
  });
}

export function showReplyMenu(reply: Reply, topicTitle: string) {
  const { id, topicId } = reply;
  const isOwn = reply.author.id === getAccount().id;
  showMenu({
    items: [
      {
        label: t('forum:replies.share'),
        icon: 'share-outline',
        onPress: () => shareLink(`/topics/${topicId}?reply=${reply.sequence}`, topicTitle),
      },
      createCopyItem(reply.body),
      isOwn && createDeleteItem('replies', () => deleteOwnReply(topicId, id)),
      !isOwn && createReportItem(t('forum:replies.report'), { type: 'reply', id }),
    ],
  });
}
