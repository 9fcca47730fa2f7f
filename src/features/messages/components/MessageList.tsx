import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import type { PagedQuery } from '../../../shared/api/usePagedQuery';
import { IconButton } from '../../../shared/components/IconButton';
import { PagingIndicator } from '../../../shared/components/lists/PagingIndicator';
import { getDistanceToEnd, useEndAnchor } from '../../../shared/components/lists/useEndAnchor';
import { Tag } from '../../../shared/components/Tag';
import { formatDay } from '../../../shared/format/time';
import { layout } from '../../../shared/theme/tokens';
import type { ThreadRow } from '../services/buildThreadRows';
import { QueuedMessageRow } from './QueuedMessageRow';
import { SentMessageRow } from './SentMessageRow';

interface MessageListProps {
  thread: Schema<'Thread'>;
  rows: ThreadRow[];
  query: PagedQuery<Schema<'Message'>>;
}

const scrollAnchoring = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** Starts at the latest message, follows new ones, and loads older pages near its top. */
export function MessageList({ thread, rows, query }: MessageListProps) {
  const { t } = useTranslation('messages');
  const { peer, conversation } = thread;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const { trackScroll, keepEndVisible } = useEndAnchor(listRef);
  const [hasJumpButton, setHasJumpButton] = useState(false);
  const lastOwnMessage = query.data?.find(({ senderId }) => senderId !== peer.id);
  const lastQueuedId = rows.filter((row) => row.kind === 'queued').at(-1)?.id;

  useEffect(() => {
    if (lastQueuedId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastQueuedId]);

  function handleScroll(event: NativeScrollEvent) {
    trackScroll(event);
    setHasJumpButton(getDistanceToEnd(event) > event.layoutMeasurement.height);
  }

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function getReceipt(message: Schema<'Message'>) {
    if (message.id !== lastOwnMessage?.id) {
      return undefined;
    }
    return message.sequenceNumber <= (conversation?.peerReadSequenceNumber ?? 0) ? 'read' : 'sent';
  }

  function renderRow({ item: row }: { item: ThreadRow }) {
    switch (row.kind) {
      case 'day':
        return (
          <View className="items-center pb-3 pt-2">
            <Tag label={formatDay(row.date)} />
          </View>
        );
      case 'queued':
        return <QueuedMessageRow write={row.write} isEditable={!peer.isDeleted} />;
      case 'sent':
        return (
          <SentMessageRow
            message={row.message}
            peer={peer}
            isLastOfGroup={row.isLastOfGroup}
            receipt={getReceipt(row.message)}
          />
        );
    }
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          <PagingIndicator
            isLoading={
              query.isFetchingNextPage || (query.hasNextPage && !query.isFetchNextPageError)
            }
            hasFailed={query.isFetchNextPageError}
            onRetry={loadOlderMessages}
          />
        }
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onContentSizeChange={keepEndVisible}
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: 8 }}
      />
      {hasJumpButton && (
        <View className="absolute bottom-3 right-gutter rounded-full bg-elevatedBackground">
          <IconButton
            icon="chevron-down"
            label={t('thread.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}
