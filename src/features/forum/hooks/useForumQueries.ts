import { useQuery } from '@tanstack/react-query';
import { useCategories } from '../../../shared/api/useCategories';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { getHighlights, getTopic, listTopics } from '../services/forumApi';
import { forumKeys } from '../services/forumCache';

export function useCategory(categoryId: string) {
  return useCategories().data?.find(({ id }) => id === categoryId);
}

export function useTopics(categoryId: string) {
  return usePagedQuery({
    queryKey: forumKeys.topicList(categoryId),
    fetchPage: (cursor, signal) => listTopics(categoryId, cursor, signal),
    isPersisted: true,
  });
}

export function useTopic(topicId: string) {
  return useQuery({
    ...persistedQuery,
    queryKey: forumKeys.topic(topicId),
    queryFn: ({ signal }) => getTopic(topicId, signal),
    refetchOnMount: 'always',
  });
}

export function useHighlights(topicId: string) {
  return useQuery({
    ...persistedQuery,
    queryKey: forumKeys.highlights(topicId),
    queryFn: ({ signal }) => getHighlights(topicId, signal),
  });
}
