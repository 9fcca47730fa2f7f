import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import { searchPosts } from '../services/searchApi';

/** Finds topics or replies as `text`, which must not be blank, is typed. */
export function usePostSearch(postType: Schema<'PostType'>, text: string) {
  const searchText = useSearchText(text);
  const query = usePagedQuery({
    queryKey: ['postSearch', postType, searchText],
    fetchPage: (cursor, signal) => searchPosts({ postType, query: searchText, cursor }, signal),
  });
  return { query, searchText };
}
