import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export function getLeaderboard(period: Schema<'LeaderboardPeriod'>, signal: AbortSignal) {
  return api.get('/leaderboard', { query: { period }, signal });
}
