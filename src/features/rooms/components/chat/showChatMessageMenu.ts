import { t } from 'i18next';
import { showMenu } from '../../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { getDisplayName } from '../../../../shared/format/users';
import { copyText } from '../../../../shared/sharing/copyText';
import { createReportItem } from '../../../safety/components/createReportItem';
import { deleteChatMessage } from '../../services/chat';
import { selectCanModerate, useRoomStore } from '../../store/roomStore';
import type { RoomChatMessage } from '../../types';
import { createHostToolItem } from '../participants/showParticipantMenu';

export function showChatMessageMenu(roomId: string, { id, author, text }: RoomChatMessage): void {
  const state = useRoomStore.getState();
  const isOwn = author.id === state.ownUserId;
  const canModerateAuthor = selectCanModerate(state) && !isOwn && author.id !== state.room?.host.id;

  showMenu({
    title: getDisplayName(author),
    subtitle: text,
    items: [
      {
        label: t('common:actions.copy'),
        icon: 'copy-outline',
        onPress: () => copyText(text, t('rooms:chat.copied')),
      },
      !isOwn && createReportItem(t('rooms:chat.report'), { type: 'roomChatMessage', id }),
      (isOwn || canModerateAuthor) && {
        label: t('rooms:chat.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void deleteChatMessage(roomId, id).catch(showErrorToast),
      },
      canModerateAuthor && createHostToolItem(roomId, author, 'remove'),
    ],
  });
}
