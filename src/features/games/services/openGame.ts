import { isRouteFocused, openRoute } from '../../../shared/navigation/openRoute';

export function isLobbyFocused(): boolean {
  return isRouteFocused('/games');
}

export function isGameFocused(gameId: string): boolean {
  return isRouteFocused(`/games/${gameId}`);
}

/** Pushes the game's screen, unless it is the focused one. */
export function openGame(gameId: string): void {
  if (!isGameFocused(gameId)) {
    openRoute(`/games/${gameId}`);
  }
}
