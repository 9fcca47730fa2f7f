import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { api } from './client';
import { fieldLimits } from './fieldLimits';

/** Finds users as `text` is typed. The previous results stay until the next ones arrive. */
export function useUserSearch(text: string) {
  const searchText = useDebouncedValue(
    Array.from(text.trim()).slice(0, fieldLimits.searchQuery.max).join(''),
  );
  return useQuery({
    queryKey: ['userSearch', searchText],
    queryFn: searchText
      ? ({ signal }) => api.get('/users', { query: { query: searchText }, signal })
      : skipToken,
    select: (result) => result.items,
    placeholderData: searchText ? keepPreviousData : undefined,
  });
}
