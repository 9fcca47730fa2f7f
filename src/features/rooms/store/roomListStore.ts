import { create } from 'zustand';
import type { Schema } from '../../../shared/api/schema';

interface RoomListState {
  state: Schema<'RoomListState'>;
  categoryId: string | undefined;
}

/** The filter of the Rooms tab. Scheduling a room changes it, so that the new room is visible. */
export const useRoomListStore = create<RoomListState>(() => ({
  state: 'live',
  categoryId: undefined,
}));
