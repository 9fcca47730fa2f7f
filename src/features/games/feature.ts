import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface GamesParamList {
  GamesLobby: { opponentId?: string } | undefined;
  Game: { gameId: string };
}

export const gamesFeature: Feature<GamesParamList> = {
  routes: {
    GamesLobby: { component: UnavailableScreen, path: 'games' },
    Game: { component: UnavailableScreen, path: 'games/:gameId' },
  },
};
