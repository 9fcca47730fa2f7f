import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import type { Schema } from '../../../shared/api/schema';
import { showToast } from '../../../shared/components/toast/toastStore';
import { getFirstName } from '../../../shared/format/users';
import { getServerTime } from '../../../shared/realtime/serverClock';
import {
  getCachedGame,
  getCachedQueueEntry,
  reloadGames,
  storeGame,
  storeQueueEntry,
} from './gameCache';
import type { Game } from './gamesApi';
import { isGameFocused, isLobbyFocused, openGame } from './openGame';

/** How far `getServerTime` may lag behind the server. */
const clockToleranceMs = 5000;

function announceTimeout(game: Game, previous: Game): void {
  const limit = game.rules.forfeitTimeoutCount;
  const { viewer, opponent } = game;
  if (viewer.timeoutCount > previous.viewer.timeoutCount) {
    const { timeoutCount } = viewer;
    showToast(t('games:game.viewerTimedOut', { timeoutCount, limit }), { tone: 'error' });
  } else if (opponent.timeoutCount > previous.opponent.timeoutCount) {
    const values = { name: getFirstName(opponent.user), timeoutCount: opponent.timeoutCount };
    showToast(t('games:game.opponentTimedOut', { ...values, limit }), { tone: 'info' });
  }
}

/** The clock is running, so a player who is outside Games gets a way back to the board. */
function announceTurn(game: Game): void {
  getPlatform().haptics.playEffect('selection');
  if (!isGameFocused(game.id) && !isLobbyFocused()) {
    showToast(t('games:game.turnAlert', { name: getFirstName(game.opponent.user) }), {
      tone: 'info',
      action: { label: t('games:game.open'), onPress: () => openGame(game.id) },
    });
  }
}

export function handleGameChange({ gameId, game }: Schema<'GameChangedEvent'>): void {
  if (!game) {
    void reloadGames();
    return;
  }
  const previous = getCachedGame(gameId);
  storeGame(game);

  if (game.state !== 'active' || (previous?.version ?? 0) >= game.version) {
    return;
  }
  if (previous) {
    announceTimeout(game, previous);
  }
  if (game.viewer.isToMove && !previous?.viewer.isToMove) {
    announceTurn(game);
  }
}

export function handleQueueChange({ status }: Schema<'GameQueueChangedEvent'>): void {
  const previousEntry = getCachedQueueEntry();
  storeQueueEntry(status.entry);
  if (!previousEntry || status.entry) {
    return;
  }
  if (status.gameId) {
    if (isLobbyFocused()) {
      openGame(status.gameId);
    }
  } else if (Date.parse(previousEntry.expiresAt) <= getServerTime() + clockToleranceMs) {
    showToast(t('games:queue.expired'), { tone: 'info' });
  }
}
