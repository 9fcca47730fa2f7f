import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';
import { addCachedAlbum, removeCachedAlbum, updateCachedAlbum } from './albumCache';

export type Album = Schema<'Album'>;

export function listAlbums(userId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/users/{userId}/albums', { path: { userId }, query: { cursor }, signal });
}

export function getAlbum(albumId: string, signal: AbortSignal) {
  return api.get('/albums/{albumId}', { path: { albumId }, signal });
}

export async function createAlbum(id: string, title: string): Promise<void> {
  addCachedAlbum(await api.post('/albums', { body: { id, title } }));
}

export async function renameAlbum(albumId: string, title: string): Promise<void> {
  await api.put('/albums/{albumId}', { path: { albumId }, body: { title } });
  updateCachedAlbum(albumId, () => ({ title }));
}

export async function deleteAlbum(albumId: string): Promise<void> {
  await api.delete('/albums/{albumId}', { path: { albumId } });
  removeCachedAlbum(albumId);
}

export async function addAlbumPhoto(albumId: string, image: Schema<'Image'>): Promise<void> {
  await api.put('/albums/{albumId}/photos/{photoId}', { path: { albumId, photoId: image.id } });
  updateCachedAlbum(albumId, ({ photos }) => ({
    photos: photos.some(({ id }) => id === image.id) ? photos : [...photos, image],
  }));
}

export async function deleteAlbumPhoto(albumId: string, photoId: string): Promise<void> {
  await api.delete('/albums/{albumId}/photos/{photoId}', { path: { albumId, photoId } });
  updateCachedAlbum(albumId, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
  }));
}
