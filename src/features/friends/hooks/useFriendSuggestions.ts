import { useQuery } from '@tanstack/react-query';
import { listSuggestions } from '../services/friendsApi';
import { friendKeys } from '../services/friendsCache';

export function useFriendSuggestions() {
  return useQuery({
    queryKey: friendKeys.suggestions,
    queryFn: ({ signal }) => listSuggestions(signal),
    select: (result) => result.items,
  });
}
