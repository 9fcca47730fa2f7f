import { updateCachedData } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import type { Game } from './gamesApi';

type Lobby = Schema<'GameLobby'>;

export const gameKeys = {
  all: ['games'],
  lobby: ['games', 'lobby'],
  game: (gameId: string) => ['games', 'game', gameId],
  opponent: (userId: string) => ['games', 'opponent', userId],
};

export function getCachedGame(gameId: string): Game | undefined {
  return queryClient.getQueryData<Game>(gameKeys.game(gameId));
}

export function getCachedQueueEntry(): Lobby['queueEntry'] {
  return queryClient.getQueryData<Lobby>(gameKeys.lobby)?.queueEntry;
}

/** Puts `game` into or out of a lobby list. A game that stays in the list keeps its index. */
function updateList(games: Game[], game: Game, isListed: boolean): Game[] {
  if (!isListed) {
    return games.filter(({ id }) => id !== game.id);
  }
  return games.some(({ id }) => id === game.id)
    ? games.map((listed) => (listed.id === game.id ? game : listed))
    : [game, ...games];
}

/** Stores a state from a response or an event, unless a later version arrived first. */
export function storeGame(game: Game): void {
  if ((getCachedGame(game.id)?.version ?? 0) > game.version) {
    return;
  }
  queryClient.setQueryData(gameKeys.game(game.id), game);
  updateCachedData<Game>(gameKeys.game(game.id), (cached) =>
    cached.version > game.version ? cached : game,
  );
  updateCachedData<Lobby>(gameKeys.lobby, (lobby) => ({
    ...lobby,
    challenges: updateList(lobby.challenges, game, game.state === 'waiting'),
    activeGames: updateList(lobby.activeGames, game, game.state === 'active'),
    recentResults: updateList(lobby.recentResults, game, Boolean(game.result && game.board)),
  }));
}

export function storeQueueEntry(queueEntry: Lobby['queueEntry']): void {
  updateCachedData<Lobby>(gameKeys.lobby, (lobby) => ({ ...lobby, queueEntry }));
}

export function reloadGames(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: gameKeys.all });
}
