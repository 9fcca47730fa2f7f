import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../../shared/api/createId';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { ComposerBar } from '../../../../shared/components/forms/ComposerBar';
import { Sheet } from '../../../../shared/components/sheet/Sheet';
import { useCloseSheetOnLeave } from '../../hooks/useCloseSheetOnLeave';
import { sendChatMessage } from '../../services/chat';
import { markChatRead, selectUnreadCount, useChatStore } from '../../store/chatStore';
import { ChatMessageList } from './ChatMessageList';

function ChatComposer({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const draft = useChatStore((state) => state.draft);

  function sendDraft() {
    useChatStore.setState({ draft: '' });
    void sendChatMessage(roomId, { id: createId(), text: draft.trim() });
  }

  return (
    <ComposerBar
      label={t('chat.input')}
      value={draft}
      maxLength={fieldLimits.roomChatText.max}
      onChangeText={(text) => useChatStore.setState({ draft: text })}
      onSend={sendDraft}
    />
  );
}

export function ChatSheet({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const hasUnreadMessages = useChatStore(selectUnreadCount) > 0;
  useCloseSheetOnLeave();

  useEffect(() => {
    if (hasUnreadMessages) {
      markChatRead();
    }
  }, [hasUnreadMessages]);

  return (
    <Sheet isTall title={t('chat.title')}>
      <ChatMessageList roomId={roomId} />
      <ChatComposer roomId={roomId} />
    </Sheet>
  );
}
