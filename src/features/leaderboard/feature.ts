import type { Feature } from '../../shared/navigation/types';
import { LeaderboardScreen } from './screens/LeaderboardScreen';

export interface LeaderboardParamList {
  Leaderboard: undefined;
}

export const leaderboardFeature: Feature<LeaderboardParamList> = {
  routes: {
    Leaderboard: { component: LeaderboardScreen, path: 'leaderboard' },
  },
};
