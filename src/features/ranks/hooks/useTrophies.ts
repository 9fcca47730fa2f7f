import { useQuery } from '@tanstack/react-query';
import { listTrophies } from '../services/ranksApi';

export const trophiesKey = ['trophies'];

export function useTrophies(userId: string) {
  return useQuery({
    queryKey: [...trophiesKey, userId],
    queryFn: ({ signal }) => listTrophies(userId, signal),
  });
}
