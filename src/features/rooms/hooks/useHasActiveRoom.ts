import { useRoomStore } from '../store/roomStore';

/** Reports whether the user is in a room, which is when `MinimizedRoom` is shown. */
export function useHasActiveRoom(): boolean {
  return useRoomStore((state) => state.room !== undefined);
}
