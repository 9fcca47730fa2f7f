import { useQueuedWrites } from '../../../shared/offline/useQueuedWrites';
import type { Album } from '../services/albumsApi';
import { albumPhotoWrite, type AlbumUpload } from '../services/albumWrites';

/** The queued photos that `album` does not hold yet, oldest first. */
export function useAlbumUploads(album: Album): AlbumUpload[] {
  return useQueuedWrites(
    albumPhotoWrite,
    ({ albumId, photo }) => albumId === album.id && !album.photos.some(({ id }) => id === photo.id),
  );
}
