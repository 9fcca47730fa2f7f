import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import type { Schema } from '../../../shared/api/schema';
import { confirmDeletion } from '../../../shared/components/sheet/confirmDeletion';
import { type MenuItem, showMenu } from '../../../shared/components/sheet/showMenu';
import { Text } from '../../../shared/components/Text';
import { copyText } from '../../../shared/sharing/copyText';
import { confirmDiscardWrite } from '../../../shared/offline/confirmDiscardWrite';
import { createReportItem } from '../../safety/components/createReportItem';
import { startMessageEdit } from '../store/messageDraft';
import { applyMessage } from '../services/messageCache';
import { deleteMessage } from '../services/messagesApi';
import type { QueuedMessage } from '../services/sendMessageWrite';

function showMessageMenu(text: string, items: MenuItem[]): void {
  getPlatform().haptics.playEffect('selection');
  showMenu({
    header: (
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2} className="px-1 pb-1.5">
        {text || t('messages:preview.photo')}
      </Text>
    ),
    items: [
      text !== '' && {
        label: t('common:actions.copy'),
        icon: 'copy-outline',
        onPress: () => copyText(text, t('messages:message.copied')),
      },
      ...items,
    ],
  });
}

export function showSentMessageMenu(message: Schema<'Message'>, peer: Schema<'UserSummary'>): void {
  if (message.senderId === peer.id) {
    showMessageMenu(message.text, [
      createReportItem(t('messages:message.report'), { type: 'message', id: message.id }),
    ]);
    return;
  }
  const editItem: MenuItem = {
    label: t('common:actions.edit'),
    icon: 'pencil-outline',
    onPress: () => startMessageEdit(peer.id, message),
  };
  const deleteItem: MenuItem = {
    label: t('common:actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmDeletion(
        { title: t('messages:message.deleteTitle'), message: t('messages:message.deleteMessage') },
        async () => applyMessage(peer.id, await deleteMessage(message.id)),
      ),
  };
  showMessageMenu(message.text, peer.isDeleted ? [deleteItem] : [editItem, deleteItem]);
}

export function showQueuedMessageMenu(write: QueuedMessage): void {
  showMessageMenu(write.payload.text, [
    {
      label: t('common:actions.discard'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmDiscardWrite(write.id),
    },
  ]);
}
