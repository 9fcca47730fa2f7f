import { queryClient } from '../../shared/api/queryClient';
import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { pointEntriesKey } from './hooks/usePointEntries';
import { trophiesKey } from './hooks/useTrophies';
import { onTrophyAwarded } from './onTrophyAwarded';
import { RanksScreen } from './screens/RanksScreen';
import { TrophiesScreen } from './screens/TrophiesScreen';

export interface RanksParamList {
  Ranks: undefined;
  Trophies: { userId?: string } | undefined;
}

export const ranksFeature: Feature<RanksParamList> = {
  routes: {
    Ranks: { component: RanksScreen, path: 'ranks' },
    Trophies: { component: TrophiesScreen, path: 'trophies' },
  },
  start: () => [
    onUserEvent('account.changed', () => {
      void queryClient.invalidateQueries({ queryKey: pointEntriesKey });
    }),
    onTrophyAwarded(() => void queryClient.invalidateQueries({ queryKey: trophiesKey })),
  ],
};
