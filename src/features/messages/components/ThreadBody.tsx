import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { OfflineNotice } from '../../../shared/components/states/OfflineState';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { getFirstName } from '../../../shared/format/users';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { useThreadMessages, useQueuedMessages } from '../hooks/useThread';
import { buildThreadRows } from '../services/buildThreadRows';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './MessageSkeletons';

/** The messages of a thread, or the state that explains why there are none. */
export function ThreadBody({ thread }: { thread: Schema<'Thread'> }) {
  const { t } = useTranslation('messages');
  const query = useThreadMessages(thread.peer.id);
  const queuedMessages = useQueuedMessages(thread.peer.id);
  const messages = query.data;
  const rows = useMemo(
    () => buildThreadRows(messages ?? [], queuedMessages, query.hasNextPage),
    [messages, queuedMessages, query.hasNextPage],
  );
  useReadReceipt(thread, messages?.[0]);

  if (rows.length > 0) {
    return (
      <>
        <OfflineNotice message={t('thread.offlineNotice')} />
        <MessageList thread={thread} rows={rows} query={query} />
      </>
    );
  }
  return (
    <ScrollContent>
      {messages ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t(thread.peer.isDeleted ? 'preview.none' : 'thread.emptyTitle')}
          message={t('thread.emptyMessage', { name: getFirstName(thread.peer) })}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollContent>
  );
}
