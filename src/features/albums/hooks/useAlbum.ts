import { useQuery } from '@tanstack/react-query';
import { albumKeys } from '../services/albumCache';
import { getAlbum } from '../services/albumsApi';

export function useAlbum(albumId: string) {
  return useQuery({
    queryKey: albumKeys.album(albumId),
    queryFn: ({ signal }) => getAlbum(albumId, signal),
  });
}
