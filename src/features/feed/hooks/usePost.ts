import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { getPost, listComments } from '../services/feedApi';
import {
  feedKeys,
  findListedPost,
  removePostIfNotFound,
  updateListedPost,
} from '../services/feedCache';

/** A photo post. One that is in a list shows at once, also offline. */
export function usePost(feedItemId: string) {
  const query = useQuery({
    queryKey: feedKeys.post(feedItemId),
    queryFn: ({ signal }) => removePostIfNotFound(feedItemId, getPost(feedItemId, signal)),
    initialData: () => findListedPost(feedItemId),
    staleTime: 0,
  });
  const fetchedPost = query.isSuccess && query.isFetchedAfterMount ? query.data : undefined;

  // The lists follow the cached post, since the response lacks a like that was sent meanwhile.
  useEffect(() => {
    if (fetchedPost) {
      updateListedPost(fetchedPost.id, fetchedPost);
    }
  }, [fetchedPost]);

  return query;
}

export function useComments(feedItemId: string) {
  return usePagedQuery({
    queryKey: feedKeys.comments(feedItemId),
    fetchPage: (cursor, signal) => listComments(feedItemId, cursor, signal),
    isPersisted: true,
  });
}
