import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { searchUsers } from '../services/messagesApi';

/** Finds users as `text` is typed. The previous results stay until the next ones arrive. */
export function useUserSearch(text: string) {
  const searchText = useDebouncedValue(
    Array.from(text.trim()).slice(0, fieldLimits.searchQuery.max).join(''),
  );
  return useQuery({
    queryKey: ['userSearch', searchText],
    queryFn: searchText ? ({ signal }) => searchUsers(searchText, signal) : skipToken,
    select: (result) => result.items,
    placeholderData: searchText ? keepPreviousData : undefined,
  });
}
