import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export type Album = Schema<'Album'>;

export function listAlbums(userId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/users/{userId}/albums', { path: { userId }, query: { cursor }, signal });
}

export function getAlbum(albumId: string, signal: AbortSignal) {
  return api.get('/albums/{albumId}', { path: { albumId }, signal });
}

export function createAlbum(id: string, title: string) {
  return api.post('/albums', { body: { id, title } });
}

export function renameAlbum(albumId: string, title: string) {
  return api.put('/albums/{albumId}', { path: { albumId }, body: { title } });
}

export function deleteAlbum(albumId: string) {
  return api.delete('/albums/{albumId}', { path: { albumId } });
}

export function addAlbumPhoto(albumId: string, photoId: string) {
  return api.put('/albums/{albumId}/photos/{photoId}', { path: { albumId, photoId } });
}

export function deleteAlbumPhoto(albumId: string, photoId: string) {
  return api.delete('/albums/{albumId}/photos/{photoId}', { path: { albumId, photoId } });
}
