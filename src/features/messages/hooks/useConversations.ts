import { useMemo } from 'react';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { messageKeys } from '../services/messageCache';
import { listConversations } from '../services/messagesApi';

/** By latest message. Events can add an emptied conversation, or one that a later page repeats. */
export function useConversations() {
  const query = usePagedQuery({
    queryKey: messageKeys.conversations,
    fetchPage: listConversations,
    isPersisted: true,
  });
  const { data } = query;
  const conversations = useMemo(
    () =>
      data
        ?.filter(
          (item, index) => item.lastMessage && data.findIndex(({ id }) => id === item.id) === index,
        )
        .sort(
          (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
        ),
    [data],
  );
  return { query, conversations };
}
