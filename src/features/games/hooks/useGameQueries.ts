import { useQuery } from '@tanstack/react-query';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import { useSocketStatusStore } from '../../../shared/realtime/socket';
import { gameKeys } from '../services/gameCache';
import { getGame, getLobby, getOpponentProfile } from '../services/gamesApi';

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

/** Always loaded anew, since the two users may have become friends on another screen. */
export function useOpponentProfile(userId: string) {
  const queryKey = gameKeys.opponent(userId);
  useRefetchOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => getOpponentProfile(userId, signal),
    staleTime: 0,
  });
}
