import { removePagedItem, updateCachedData } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import type { Album } from './albumsApi';

export const albumKeys = {
  lists: ['albums', 'lists'],
  album: (albumId: string) => ['albums', 'album', albumId],
};

function invalidateAlbumLists(): void {
  void queryClient.invalidateQueries({ queryKey: albumKeys.lists });
}

export function addCachedAlbum(album: Album): void {
  queryClient.setQueryData(albumKeys.album(album.id), album);
  invalidateAlbumLists();
}

function updateCachedAlbum(albumId: string, getChanges: (album: Album) => Partial<Album>): void {
  updateCachedData<Album>(albumKeys.album(albumId), (album) => ({
    ...album,
    ...getChanges(album),
  }));
  invalidateAlbumLists();
}

export function renameCachedAlbum(albumId: string, title: string): void {
  updateCachedAlbum(albumId, () => ({ title }));
}

export function addCachedPhoto(albumId: string, image: Schema<'Image'>): void {
  updateCachedAlbum(albumId, ({ photos }) => ({
    photos: photos.some(({ id }) => id === image.id) ? photos : [...photos, image],
  }));
}

export function removeCachedPhoto(albumId: string, photoId: string): void {
  updateCachedAlbum(albumId, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
  }));
}

export function removeCachedAlbum(albumId: string): void {
  removePagedItem(albumKeys.lists, albumId);
  void queryClient.invalidateQueries({ queryKey: albumKeys.album(albumId), refetchType: 'none' });
}
