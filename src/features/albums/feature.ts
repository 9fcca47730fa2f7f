import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface AlbumsParamList {
  Album: { albumId: string };
}

export const albumsFeature: Feature<AlbumsParamList> = {
  routes: {
    Album: { component: UnavailableScreen },
  },
};
