import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { getRankRules } from '../services/ranksApi';

export function useRankRules() {
  return useQuery({
    ...persistedQuery,
    queryKey: ['rankRules'],
    queryFn: ({ signal }) => getRankRules(signal),
  });
}
