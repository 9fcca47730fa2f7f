import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface RoomsParamList {
  Room: { roomId: string };
  CreateRoom: { topicId?: string } | undefined;
}

export const roomsFeature: Feature<RoomsParamList> = {
  routes: {
    Room: { component: UnavailableScreen, path: 'rooms/:roomId', hidesMinimizedRoom: true },
    CreateRoom: { component: UnavailableScreen },
  },
};
