import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { roomCacheKeys, type RoomFilter } from '../services/roomQueries';
import { listRooms } from '../services/roomsApi';

export const roomRefetchIntervalMs = 15_000;

/** Lists rooms, and keeps the list current while its screen is visible. */
export function useListedRooms(filter: RoomFilter) {
  const query = usePagedQuery({
    queryKey: roomCacheKeys.list(filter),
    fetchPage: (cursor, signal) => listRooms(filter, cursor, signal),
  });
  const { data, refetch } = query;

  useFocusEffect(
    useCallback(() => {
      function refreshList() {
        if (focusManager.isFocused()) {
          void refetch({ cancelRefetch: false });
        }
      }
      refreshList();
      const timer = setInterval(refreshList, roomRefetchIntervalMs);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  // A live room whose size changes between two requests can be on two pages.
  const rooms = useMemo(
    () => data && Array.from(new Map(data.map((room) => [room.id, room])).values()),
    [data],
  );
  return { query, rooms };
}
