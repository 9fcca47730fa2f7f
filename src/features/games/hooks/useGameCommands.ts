import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api/apiError';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { requestAlertPermission } from '../../notifications/services/alertPermission';
import { reloadGames, storeGame, storeQueueEntry } from '../services/gameCache';
import {
  createChallenge,
  type Game,
  type GameCommand,
  type GameMove,
  joinQueue,
  leaveQueue,
  playMove,
  sendCommand,
} from '../services/gamesApi';
import { openGame } from '../services/openGame';

function handleFailure(error: unknown): void {
  showErrorToast(error);
  if (!hasErrorCode(error, 'network')) {
    void reloadGames();
  }
}

export function useMove(game: Game) {
  return useMutation({
    mutationFn: (move: GameMove) => playMove(game, move),
    onSuccess: storeGame,
    onError: handleFailure,
  });
}

/** `game` is the state that the user decided on, which a confirmation sheet can outlast. */
export function useGameCommand() {
  return useMutation({
    mutationFn: ({ game, name }: { game: Game; name: GameCommand }) => sendCommand(game, name),
    onSuccess(changed, { name }) {
      storeGame(changed);
      if (name === 'accept') {
        openGame(changed.id);
      }
    },
    onError: handleFailure,
  });
}

export function useChallenge(onCreated: (gameId: string) => void) {
  return useMutation({
    mutationFn: createChallenge,
    onSuccess(game) {
      storeGame(game);
      onCreated(game.id);
    },
    onError: handleFailure,
  });
}

export function useJoinQueue() {
  return useMutation({
    mutationFn: joinQueue,
    async onSuccess({ gameId }) {
      if (gameId) {
        openGame(gameId);
      } else {
        void requestAlertPermission();
      }
      // A pairing can overtake the response, so the entry in it may be out of date.
      await reloadGames();
    },
    onError: handleFailure,
  });
}

export function useLeaveQueue() {
  return useMutation({
    mutationFn: leaveQueue,
    onSuccess: () => storeQueueEntry(undefined),
    onError: handleFailure,
  });
}
