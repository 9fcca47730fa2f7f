import { api } from '../../../shared/api/client';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';

export type Game = Schema<'Game'>;
export type GameType = Schema<'GameType'>;
export type GameMove = Omit<Schema<'GameMoveRequest'>, 'version'>;
export type GameCommand = 'accept' | 'decline' | 'cancel' | 'resign';
export type Challenge = Omit<Schema<'CreateGameChallengeRequest'>, 'id'>;

export const gameTypes: GameType[] = ['backgammon', 'penaltyShootout', 'fourInARow'];

export function getLobby(signal: AbortSignal) {
  return api.get('/game-lobby', { signal });
}

export function getGame(gameId: string, signal: AbortSignal) {
  return api.get('/games/{gameId}', { path: { gameId }, signal });
}

export function getOpponentProfile(userId: string, signal: AbortSignal) {
  return api.get('/users/{userId}/profile', { path: { userId }, signal });
}

export function joinQueue(type: GameType) {
  return api.put('/game-queue', { body: { id: createId(), type } });
}

export function leaveQueue() {
  return api.delete('/game-queue');
}

export function createChallenge(challenge: Challenge) {
  return api.post('/games', { body: { id: createId(), ...challenge } });
}

export function sendCommand({ id, version }: Game, command: GameCommand) {
  return api.post(`/games/{gameId}/${command}`, { path: { gameId: id }, body: { version } });
}

export function playMove({ id, version }: Game, move: GameMove) {
  return api.post('/games/{gameId}/moves', { path: { gameId: id }, body: { version, ...move } });
}
