import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { roomCacheKeys } from '../services/roomQueries';
import { getRoom } from '../services/roomsApi';
import { joinRoom } from '../services/roomSession';
import { useRoomStore } from '../store/roomStore';
import { roomRefetchIntervalMs } from './useListedRooms';

/** Loads the room of a Room screen, and joins it automatically once: as soon as it is live. */
export function useRoomEntry(roomId: string) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const activeRoom = useRoomStore((state) => (state.room?.id === roomId ? state.room : undefined));
  const [hasBeenInside, setHasBeenInside] = useState(false);
  if (activeRoom && !hasBeenInside) {
    setHasBeenInside(true);
  }

  const query = useQuery({
    queryKey: roomCacheKeys.detail(roomId),
    queryFn: ({ signal }) => getRoom(roomId, signal),
    enabled: isFocused && !hasBeenInside,
    refetchInterval: ({ state }) => state.data?.state === 'scheduled' && roomRefetchIntervalMs,
  });
  const join = useMutation({ mutationFn: () => joinRoom(roomId) });

  const isAutoJoinPending = query.data?.state === 'live' && join.isIdle && !hasBeenInside;
  const { mutate: requestJoin } = join;
  useEffect(() => {
    if (isAutoJoinPending && isFocused && isOnline) {
      requestJoin();
    }
  }, [isAutoJoinPending, isFocused, isOnline, requestJoin]);

  useEffect(() => {
    if (isFocused) {
      useRoomStore.setState({ focusedRoomId: roomId });
      return () => useRoomStore.setState({ focusedRoomId: undefined });
    }
  }, [isFocused, roomId]);

  return {
    activeRoom,
    query,
    isJoining: isAutoJoinPending || join.isPending,
    joinError: join.error,
    join: () => requestJoin(),
  };
}
