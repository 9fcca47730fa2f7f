import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schema } from '../../src/shared/api/schema';
import { sendRequest } from './apiClient';
import { pressButton } from './buttons';
import type { ApiUser } from './users';

/** See server/dev/game_routes.go. Seat 0 is the challenger. */
interface Arrangement {
  board?: object;
  timeoutCounts?: [number, number];
  hasHadTurn?: [boolean, boolean];
  secondsLeft?: number;
}

export async function sendChallenge(
  challenger: ApiUser,
  opponent: ApiUser,
  type: Schema<'GameType'>,
) {
  return challenger.api.post('/games', {
    body: { id: randomUUID(), type, opponentId: opponent.user.id },
  });
}

export function arrangeGame(gameId: string, body: Arrangement): Promise<unknown> {
  return sendRequest('patch', '/dev/games/{gameId}', { path: { gameId }, body });
}

/** Starts a game between two friends in the given position, and returns its id. */
export async function startGame(
  challenger: ApiUser,
  opponent: ApiUser,
  type: Schema<'GameType'>,
  arrangement: Arrangement,
): Promise<string> {
  const { id: gameId, version } = await sendChallenge(challenger, opponent, type);
  await opponent.api.post('/games/{gameId}/accept', { path: { gameId }, body: { version } });
  await arrangeGame(gameId, arrangement);
  return gameId;
}

export async function sendMove(
  { api }: ApiUser,
  gameId: string,
  move: Omit<Schema<'GameMoveRequest'>, 'version'>,
): Promise<void> {
  const { version } = await api.get('/games/{gameId}', { path: { gameId } });
  await api.post('/games/{gameId}/moves', { path: { gameId }, body: { version, ...move } });
}

/** A backgammon side from its counts by point (25 is the bar). The other checkers are borne off. */
export function buildSide(counts: Record<number, number>): number[] {
  const offCount = 15 - Object.values(counts).reduce((sum, count) => sum + count, 0);
  return Array.from({ length: 26 }, (_, index) => (index === 0 ? offCount : (counts[index] ?? 0)));
}

/** A four in a row board after one disc per digit of `columns`, starting with seat 0. */
export function buildGrid(columns: string) {
  const discs = Array.from(columns, (digit, index) => ({
    seat: index % 2,
    column: Number(digit),
    row: columns.slice(0, index).split(digit).length - 1,
  }));
  return { discs, turnSeat: columns.length % 2 };
}

/** A shoot-out board after one kick per letter (G for a goal, S for a save), starting with seat 0. */
export function buildKicks(outcomes: string) {
  const kicks = Array.from(outcomes, (outcome) => ({
    shot: 'left',
    dive: outcome === 'S' ? 'left' : 'right',
  }));
  return { kicks, firstShooterSeat: 0 };
}

export function pressPoint(page: Page, point: number): Promise<void> {
  return pressButton(page, new RegExp(`^Point ${point},`));
}

export async function moveChecker(page: Page, from: number, to: number | 'off'): Promise<void> {
  await pressPoint(page, from);
  await pressButton(
    page,
    new RegExp(`^${to === 'off' ? 'Borne off' : `Point ${to}`},.*move here$`),
  );
}
