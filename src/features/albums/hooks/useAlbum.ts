import { useQuery } from '@tanstack/react-query';
import { albumKeys, getAlbum } from '../services/albumService';

export function useAlbum(albumId: string) {
  return useQuery({
    queryKey: albumKeys.album(albumId),
    queryFn: ({ signal }) => getAlbum(albumId, signal),
  });
}
