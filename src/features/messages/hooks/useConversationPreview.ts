import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/components/Icon';
import { toSingleLine } from '../../../shared/format/text';
import type { ColorName } from '../../../shared/theme/tokens';
import { useIsPeerTyping } from '../store/typingStore';
import { useMessageDraft } from '../store/messageDraft';
import type { ConversationListItem } from './useConversationList';
import { useQueuedMessages } from './useThread';

interface ConversationPreview {
  text: string;
  color: ColorName;
  icon?: IconName;
}

/** The second line of a conversation row: whatever most needs the user's attention. */
export function useConversationPreview({
  peer,
  lastMessage,
  unreadCount,
}: ConversationListItem): ConversationPreview {
  const { t } = useTranslation('messages');
  const isPeerTyping = useIsPeerTyping(peer.id);
  const queuedMessages = useQueuedMessages(peer.id);
  const { draft } = useMessageDraft(peer.id);
  const lastQueuedMessage = queuedMessages.at(-1);
  const describe = (text: string) => toSingleLine(text) || t('preview.photo');

  if (isPeerTyping) {
    return { text: t('thread.typing'), color: 'primary' };
  }
  if (queuedMessages.some((write) => write.status === 'rejected')) {
    return { text: t('preview.rejected'), color: 'destructive', icon: 'alert-circle' };
  }
  if (lastQueuedMessage) {
    const text = t('preview.own', { text: describe(lastQueuedMessage.payload.text) });
    return { text, color: 'textTertiary', icon: 'time-outline' };
  }
  if (unreadCount === 0 && (draft.text.trim() || draft.photos.length > 0)) {
    return { text: t('preview.draft', { text: describe(draft.text) }), color: 'warning' };
  }
  if (!lastMessage || lastMessage.deletedAt) {
    return { text: t(lastMessage ? 'message.deleted' : 'preview.none'), color: 'textTertiary' };
  }
  const text = describe(lastMessage.text);
  return {
    text: lastMessage.senderId === peer.id ? text : t('preview.own', { text }),
    color: unreadCount > 0 ? 'textPrimary' : 'textTertiary',
    icon: lastMessage.image && 'image-outline',
  };
}
