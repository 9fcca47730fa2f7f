import { removePagedItem } from '../../../shared/api/cacheUpdates';
import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';
import type { Room } from '../types';
import { cacheRoom, invalidateRooms, roomCacheKeys, type RoomFilter } from './roomQueries';

export function listRooms(filter: RoomFilter, cursor?: string, signal?: AbortSignal) {
  return api.get('/rooms', { query: { ...filter, cursor }, signal });
}

export function getRoom(roomId: string, signal: AbortSignal): Promise<Room> {
  return api.get('/rooms/{roomId}', { path: { roomId }, signal });
}

function storeChangedRoom(room: Room): Room {
  invalidateRooms();
  cacheRoom(room);
  return room;
}

export function createRoom(body: Schema<'CreateRoomRequest'>): Promise<Room> {
  return api.post('/rooms', { body }).then(storeChangedRoom);
}

export function startRoom(roomId: string): Promise<Room> {
  return api.post('/rooms/{roomId}/start', { path: { roomId } }).then(storeChangedRoom);
}

export async function deleteRoom(roomId: string): Promise<void> {
  await api.delete('/rooms/{roomId}', { path: { roomId } });
  removePagedItem(roomCacheKeys.lists, roomId);
}

export async function endRoom(roomId: string): Promise<void> {
  await api.post('/rooms/{roomId}/end', { path: { roomId } });
  removePagedItem(roomCacheKeys.lists, roomId);
}
