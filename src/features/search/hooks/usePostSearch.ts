import { fieldLimits } from '../../../shared/api/fieldLimits';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { searchPosts } from '../services/searchApi';

/** Finds topics or replies as `text`, which must not be blank, is typed. */
export function usePostSearch(postType: Schema<'PostType'>, text: string) {
  const searchText = useDebouncedValue(
    Array.from(text.trim()).slice(0, fieldLimits.searchQuery.max).join(''),
  );
  const query = usePagedQuery({
    queryKey: ['postSearch', postType, searchText],
    fetchPage: (cursor, signal) => searchPosts({ postType, query: searchText, cursor }, signal),
  });
  return { query, searchText };
}
