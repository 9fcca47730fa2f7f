import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagingIndicator } from '../../../../shared/components/lists/PagingIndicator';
import { QueryList } from '../../../../shared/components/lists/QueryList';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { useAccountId } from '../../../../shared/session/sessionStore';
import { layout } from '../../../../shared/theme/tokens';
import { useNewReplyCount } from '../../hooks/useNewReplyCount';
import { useReadPosition } from '../../hooks/useReadPosition';
import { isSentReply, type ReplyRow, useReplyRows } from '../../hooks/useReplyRows';
import type { ReplyNavigation, ScrollTarget } from '../../hooks/useReplyWindow';
import { hasLaterReplies } from '../../replyWindow';
import { refreshTopic } from '../../services/forumCache';
import { ReplyListSkeleton } from '../Skeletons';
import { ReplyCard, type ReplyHandlers } from './ReplyCard';
import { ReplyListControls } from './ReplyListControls';
import { ReplyListHeading } from './ReplyListHeading';
import { UnsentReplyCard } from './UnsentReplyCard';

interface ReplyListProps extends ReplyHandlers {
  topicId: string;
  replies: ReplyNavigation;
  openingPost: ReactNode;
  onScrollOffset: (offset: number) => void;
}

/** Keeps the rows on screen in place while pages are added or dropped above them. */
const scrollAnchoring = { disabled: false };
/** A shorter list needs no Jump to latest. */
const minReplyCountForJump = 8;

function scrollToSequence(list: FlashListRef<ReplyRow>, rows: ReplyRow[], sequence: number) {
  const index = rows.findIndex((row) => isSentReply(row) && row.sequence >= sequence);
  if (sequence === 0) {
    list.scrollToOffset({ offset: 0, animated: false });
  } else if (index === -1) {
    list.scrollToEnd({ animated: false });
  } else {
    void list.scrollToIndex({ index, viewOffset: -layout.cardGap, animated: false });
  }
}

export function ReplyList({
  topicId,
  replies,
  openingPost,
  onScrollOffset,
  ...handlers
}: ReplyListProps) {
  const { t } = useTranslation('forum');
  const { query, scrollTarget, firstUnreadSequence = Infinity } = replies;
  const window = query.data;
  const accountId = useAccountId();
  const rows = useReplyRows(topicId, window);
  const newReplyCount = useNewReplyCount(topicId, window?.lastSequence);
  const reportRead = useReadPosition(topicId);
  const listRef = useRef<FlashListRef<ReplyRow>>(null);
  const [isLastRowVisible, setIsLastRowVisible] = useState(false);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const scrollToTarget = useEffectEvent(({ sequence }: ScrollTarget) => {
    if (listRef.current) {
      scrollToSequence(listRef.current, rows, sequence);
    }
  });
  useEffect(() => {
    if (scrollTarget && isLaidOut) {
      scrollToTarget(scrollTarget);
    }
  }, [scrollTarget, isLaidOut]);

  function handleVisibleRows({ viewableItems }: { viewableItems: ViewToken<ReplyRow>[] }) {
    const row = viewableItems.at(-1)?.item;
    const isLastRow = row !== undefined && row.id === rows.at(-1)?.id;
    setIsLastRowVisible(isLastRow);
    if (row && window) {
      const sequence = isSentReply(row) && !isLastRow ? row.sequence : Infinity;
      reportRead(Math.min(sequence, window.endSequence), window.lastSequence);
    }
  }

  const firstUnread = window?.items.find(({ sequence }) => sequence >= firstUnreadSequence);
  const isAtEnd = window !== undefined && !hasLaterReplies(window) && isLastRowVisible;

  return (
    <>
      <QueryList
        ref={listRef}
        query={{ ...query, data: rows.length > 0 ? rows : window }}
        items={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => (isSentReply(row) ? 'sent' : 'unsent')}
        renderItem={({ item: row }) =>
          isSentReply(row) ? (
            <ReplyCard
              reply={row}
              isMarked={scrollTarget?.isMarked === true && scrollTarget.sequence === row.sequence}
              isFirstUnread={row === firstUnread && row.author.id !== accountId}
              {...handlers}
            />
          ) : (
            <UnsentReplyCard write={row} onShowReply={handlers.onShowReply} />
          )
        }
        ListHeaderComponent={
          <View>
            {openingPost}
            <ReplyListHeading replies={replies} />
          </View>
        }
        ListFooterComponent={
          <PagingIndicator
            isLoading={replies.isLoadingLater}
            hasFailed={replies.hasLaterFailed}
            onRetry={replies.loadLater}
          />
        }
        maintainVisibleContentPosition={scrollAnchoring}
        onLoad={() => setIsLaidOut(true)}
        onScroll={({ nativeEvent }) => onScrollOffset(nativeEvent.contentOffset.y)}
        onViewableItemsChanged={handleVisibleRows}
        onEndReached={replies.loadLater}
        onEndReachedThreshold={0.6}
        onRefresh={() => refreshTopic(topicId)}
        hasFloatingButton={newReplyCount > 0}
        skeleton={<ReplyListSkeleton />}
        empty={
          newReplyCount === 0 && (
            <EmptyState
              isCompact
              icon="chatbubble-outline"
              title={t('replies.emptyTitle')}
              message={t('replies.emptyMessage')}
            />
          )
        }
      />
      <ReplyListControls
        replies={replies}
        newReplyCount={newReplyCount}
        canJumpToLatest={!isAtEnd && (window?.lastSequence ?? 0) >= minReplyCountForJump}
      />
    </>
  );
}
