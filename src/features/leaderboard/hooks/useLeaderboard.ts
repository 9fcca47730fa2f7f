import { useQuery } from '@tanstack/react-query';
import type { Schema } from '../../../shared/api/schema';
import { getLeaderboard } from '../services/leaderboardApi';

export function useLeaderboard(period: Schema<'LeaderboardPeriod'>) {
  return useQuery({
    queryKey: ['leaderboard', period],
    queryFn: ({ signal }) => getLeaderboard(period, signal),
  });
}
