import { useQuery } from '@tanstack/react-query';
import { useSocketStatusStore } from '../../../shared/realtime/socket';
import { gameKeys } from '../services/gameCache';
import { getGame, getLobby, getOpponent } from '../services/gamesApi';

const fallbackPollIntervalMs = 3000;

/** Events keep games current. While the socket is down, polling does, since the clock runs on. */
function useLiveQueryOptions() {
  const isConnected = useSocketStatusStore((state) => state.isConnected);
  return { staleTime: 0, refetchInterval: !isConnected && fallbackPollIntervalMs } as const;
}

export function useLobby() {
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: gameKeys.lobby,
    queryFn: ({ signal }) => getLobby(signal),
  });
}

export function useGame(gameId: string) {
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: gameKeys.game(gameId),
    queryFn: ({ signal }) => getGame(gameId, signal),
  });
}

export function useOpponent(userId: string) {
  return useQuery({
    queryKey: gameKeys.opponent(userId),
    queryFn: ({ signal }) => getOpponent(userId, signal),
  });
}
