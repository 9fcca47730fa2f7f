import { useRoomStore } from '../store/roomStore';

/** Renders again only when this participant changes. */
export function useParticipant(userId: string) {
  return useRoomStore((state) => state.roster.participants.get(userId));
}
