import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { getPost, listComments } from '../services/feedApi';
import {
  feedKeys,
  findListedPost,
  removePostIfNotFound,
  updateListedPost,
} from '../services/feedCache';

async function fetchPostIntoLists(feedItemId: string, signal: AbortSignal) {
  const post = await removePostIfNotFound(feedItemId, getPost(feedItemId, signal));
  updateListedPost(feedItemId, post);
  return post;
}

/** A photo post. One that is in a list shows at once, also offline. */
export function usePost(feedItemId: string) {
  return useQuery({
    queryKey: feedKeys.post(feedItemId),
    queryFn: ({ signal }) => fetchPostIntoLists(feedItemId, signal),
    initialData: () => findListedPost(feedItemId),
    staleTime: 0,
  });
}

export function useComments(feedItemId: string) {
  return usePagedQuery({
    queryKey: feedKeys.comments(feedItemId),
    fetchPage: (cursor, signal) => listComments(feedItemId, cursor, signal),
    isPersisted: true,
  });
}
