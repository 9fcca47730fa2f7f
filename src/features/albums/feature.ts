import type { Feature } from '../../shared/navigation/types';
import { onSessionEnd } from '../../shared/session/session';
import { AlbumScreen } from './screens/AlbumScreen';
import { clearAlbumUploads } from './store/albumUploads';

export interface AlbumsParamList {
  Album: { albumId: string };
}

export const albumsFeature: Feature<AlbumsParamList> = {
  routes: {
    Album: { component: AlbumScreen, path: 'albums/:albumId' },
  },
  start: () => [onSessionEnd(clearAlbumUploads)],
};
