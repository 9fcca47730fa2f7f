import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface LeaderboardParamList {
  Leaderboard: undefined;
}

export const leaderboardFeature: Feature<LeaderboardParamList> = {
  routes: {
    Leaderboard: { component: UnavailableScreen },
  },
};
