import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useSearchText } from '../hooks/useSearchText';
import { api } from './client';

/** Finds users as `text` is typed. The previous results stay until the next ones arrive. */
export function useUserSearch(text: string) {
  const searchText = useSearchText(text);
  return useQuery({
    queryKey: ['userSearch', searchText],
    queryFn: searchText
      ? ({ signal }) => api.get('/users', { query: { query: searchText }, signal })
      : skipToken,
    select: (result) => result.items,
    placeholderData: searchText ? keepPreviousData : undefined,
  });
}
