import { updateCachedData, updatePagedItem } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { operations } from '../../../shared/api/schema.gen';
import type { Room } from '../types';

export type RoomFilter = Omit<operations['listRooms']['parameters']['query'], 'cursor'>;

export const roomCacheKeys = {
  all: ['rooms'],
  lists: ['rooms', 'list'],
  list: (filter: RoomFilter) => ['rooms', 'list', filter],
  detail: (roomId: string) => ['rooms', 'detail', roomId],
  raisedHands: (roomId: string) => ['roomHands', roomId],
};

export function cacheRoom(room: Room): void {
  queryClient.setQueryData(roomCacheKeys.detail(room.id), room);
}

export function updateCachedRoom(roomId: string, update: (room: Room) => Room): void {
  updatePagedItem(roomCacheKeys.lists, roomId, update);
  updateCachedData(roomCacheKeys.detail(roomId), update);
}

export function invalidateRooms(): void {
  void queryClient.invalidateQueries({ queryKey: roomCacheKeys.all });
}
