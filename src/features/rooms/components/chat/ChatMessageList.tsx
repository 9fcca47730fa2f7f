import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { useEndAnchor } from '../../../../shared/components/lists/useEndAnchor';
import { Notice } from '../../../../shared/components/Notice';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../../shared/components/states/Skeleton';
import { loadChatHistory } from '../../services/chat';
import { useChatStore } from '../../store/chatStore';
import { useRoomStore } from '../../store/roomStore';
import { ChatMessageRow, UnsentMessageRow } from './ChatMessageRow';

const chatScrolling = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function HistoryError({ roomId }: { roomId: string }) {
  const { t } = useTranslation(['rooms', 'common']);
  return (
    <Notice
      icon="alert-circle-outline"
      message={t('chat.loadFailed')}
      className="mx-gutter mb-2"
      trailing={
        <Button
          variant="text"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => void loadChatHistory(roomId)}
        />
      }
    />
  );
}

export function ChatMessageList({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const history = useChatStore((state) => state.history);
  const messages = useChatStore((state) => state.messages);
  const unsentMessages = useChatStore((state) => state.unsentMessages);
  // The server withholds new messages of a blocked user. This hides the ones from before the block.
  const blockedUserIds = useRoomStore((state) => state.blockedUserIds);
  const rows = useMemo(
    () => [
      ...messages.filter(({ author }) => !blockedUserIds.includes(author.id)),
      ...unsentMessages,
    ],
    [messages, unsentMessages, blockedUserIds],
  );
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const { trackScroll, keepEndVisible } = useEndAnchor(listRef);
  const lastUnsentMessage = unsentMessages.at(-1);

  // The user's own message is revealed also while the list is scrolled up.
  useEffect(() => {
    if (lastUnsentMessage) {
      listRef.current?.scrollToEnd();
    }
  }, [lastUnsentMessage]);

  return (
    <View className="flex-1 pb-2" onLayout={keepEndVisible}>
      {history === 'failed' && <HistoryError roomId={roomId} />}
      {rows.length > 0 && (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) =>
            'author' in item ? (
              <ChatMessageRow roomId={roomId} message={item} />
            ) : (
              <UnsentMessageRow roomId={roomId} message={item} />
            )
          }
          onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={chatScrolling}
        />
      )}
      {rows.length === 0 && history === 'loading' && (
        <View className="px-gutter">
          <UserListSkeleton count={5} />
        </View>
      )}
      {rows.length === 0 && history === 'loaded' && (
        <EmptyState
          isCompact
          icon="chatbubbles-outline"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      )}
    </View>
  );
}
