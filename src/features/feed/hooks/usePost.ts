import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api/apiError';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { getPost, listComments } from '../services/feedApi';
import {
  feedKeys,
  findListedPost,
  removeListedPost,
  updateListedPost,
} from '../services/feedCache';

async function fetchPostIntoLists(feedItemId: string, signal: AbortSignal) {
  try {
    const post = await getPost(feedItemId, signal);
    updateListedPost(feedItemId, post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
      removeListedPost(feedItemId);
    }
    throw error;
  }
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
