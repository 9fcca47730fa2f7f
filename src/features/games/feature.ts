import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { GameScreen } from './screens/GameScreen';
import { GamesLobbyScreen } from './screens/GamesLobbyScreen';
import { handleGameChange, handleQueueChange } from './services/gameEvents';

export interface GamesParamList {
  /** With `opponentId`, the screen offers the games to challenge that friend to. */
  GamesLobby: { opponentId?: string } | undefined;
  Game: { gameId: string };
}

export const gamesFeature: Feature<GamesParamList> = {
  routes: {
    GamesLobby: { component: GamesLobbyScreen, path: 'games' },
    Game: { component: GameScreen, path: 'games/:gameId' },
  },
  start: () => [
    onUserEvent('game.changed', handleGameChange),
    onUserEvent('gameQueue.changed', handleQueueChange),
  ],
};
