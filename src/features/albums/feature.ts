import type { Feature } from '../../shared/navigation/types';
import { AlbumScreen } from './screens/AlbumScreen';
import { albumPhotoWrite } from './services/albumWrites';

export interface AlbumsParamList {
  Album: { albumId: string };
}

export const albumsFeature: Feature<AlbumsParamList> = {
  routes: {
    Album: { component: AlbumScreen, path: 'albums/:albumId' },
  },
  writeTypes: [albumPhotoWrite],
};
