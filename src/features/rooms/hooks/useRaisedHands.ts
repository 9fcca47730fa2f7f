import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listRaisedHands } from '../services/hostTools';
import { roomCacheKeys } from '../services/roomQueries';
import { selectCanModerate, useRoomStore } from '../store/roomStore';

/** Loads the subjects of the raised hands, which only the host and co-hosts may read. */
export function useRaisedHands(roomId: string) {
  const canModerate = useRoomStore(selectCanModerate);
  const handQueue = useRoomStore((state) => state.roster.handQueue);
  const { data, refetch } = useQuery({
    queryKey: roomCacheKeys.raisedHands(roomId),
    queryFn: ({ signal }) => listRaisedHands(roomId, signal),
    enabled: false,
  });

  // The server sends a new handQueue whenever its order or a subject may have changed.
  useEffect(() => {
    if (canModerate && handQueue.length > 0) {
      void refetch();
    }
  }, [canModerate, handQueue, refetch]);

  return canModerate ? data?.items : undefined;
}
