import { removePagedItem, updateCachedData } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';

type Album = Schema<'Album'>;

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

export function updateCachedAlbum(
  albumId: string,
  getChanges: (album: Album) => Partial<Album>,
): void {
  updateCachedData<Album>(albumKeys.album(albumId), (album) => ({
    ...album,
    ...getChanges(album),
  }));
  invalidateAlbumLists();
}

export function removeCachedAlbum(albumId: string): void {
  removePagedItem(albumKeys.lists, albumId);
  void queryClient.invalidateQueries({ queryKey: albumKeys.album(albumId), refetchType: 'none' });
}
