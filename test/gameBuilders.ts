import { screen } from '@testing-library/react-native';
import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';
import { buildUser } from './builders';
import type { Environment } from './environment';
import { renderApp } from './renderApp';

type Game = Schema<'Game'>;

/** An active game of four in a row against Leo Brandt, with the viewer to move. */
export function buildGame(overrides: Partial<Game> = {}): Game {
  const legalDrops = [{ column: 0, row: 0, isOwn: true, isWinning: false }];
  return {
    id: createId(),
    type: 'fourInARow',
    state: 'active',
    version: 2,
    viewer: { user: buildUser({ displayName: 'Maya Okafor' }), timeoutCount: 0, isToMove: true },
    opponent: { user: buildUser(), timeoutCount: 0, isToMove: false },
    isChallenger: true,
    canAbandon: false,
    deadline: new Date(Date.now() + 90_000).toISOString(),
    rules: { turnSeconds: 90, forfeitTimeoutCount: 3, winPoints: 20 },
    board: { fourInARow: { discs: [], legalDrops } },
    ...overrides,
  };
}

/** The next version of `game`, in which the other player is to move. */
export function buildNextTurn(game: Game, overrides: Partial<Game> = {}): Game {
  return {
    ...game,
    version: game.version + 1,
    viewer: { ...game.viewer, isToMove: !game.viewer.isToMove },
    opponent: { ...game.opponent, isToMove: !game.opponent.isToMove },
    ...overrides,
  };
}

export function buildEndedGame(
  game: Game,
  outcome: Schema<'GameOutcome'>,
  reason: Schema<'GameEndReason'>,
): Game {
  return buildNextTurn(game, {
    state: outcome === 'abandoned' ? 'abandoned' : 'finished',
    viewer: { ...game.viewer, isToMove: false },
    opponent: { ...game.opponent, isToMove: false },
    deadline: undefined,
    result: { outcome, reason, endedAt: new Date().toISOString() },
  });
}

export function buildLobby(overrides: Partial<Schema<'GameLobby'>> = {}): Schema<'GameLobby'> {
  return { challenges: [], activeGames: [], recentResults: [], ...overrides };
}

export async function renderGame(environment: Environment, game: Game): Promise<void> {
  environment.server.on('GET /game-lobby', buildLobby());
  environment.server.on(`GET /games/${game.id}`, game);
  await renderApp(environment, { route: `/games/${game.id}` });
  await screen.findByText('Winner earns 20 points');
}

export async function emitGame({ server, socket }: Environment, game: Game): Promise<void> {
  server.on(`GET /games/${game.id}`, game);
  await socket.emitEvent({ type: 'game.changed', gameId: game.id, game });
}
