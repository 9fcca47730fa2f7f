import { useQuery } from '@tanstack/react-query';
import { api } from '../../../shared/api/client';
import { useCategories } from '../../../shared/api/useCategories';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { forumKeys } from '../services/forumCache';

export function useCategory(categoryId: string) {
  return useCategories().data?.find(({ id }) => id === categoryId);
}

export function useTopics(categoryId: string) {
  return usePagedQuery({
    queryKey: forumKeys.topicList(categoryId),
    fetchPage: (cursor, signal) =>
      api.get('/categories/{categoryId}/topics', {
        path: { categoryId },
        query: { cursor },
        signal,
      }),
    isPersisted: true,
  });
}

export function useTopic(topicId: string) {
  return useQuery({
    ...persistedQuery,
    queryKey: forumKeys.topic(topicId),
    queryFn: ({ signal }) => api.get('/topics/{topicId}', { path: { topicId }, signal }),
    refetchOnMount: 'always',
  });
}

export function useHighlights(topicId: string) {
  return useQuery({
    ...persistedQuery,
    queryKey: forumKeys.highlights(topicId),
    queryFn: ({ signal }) => api.get('/topics/{topicId}/highlights', { path: { topicId }, signal }),
  });
}
