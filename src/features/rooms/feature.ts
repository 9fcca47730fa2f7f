import { noop } from '@tanstack/react-query';
import type { Feature } from '../../shared/navigation/types';
import { onServerMessage, onUserEvent } from '../../shared/realtime/listeners';
import { onSessionEnd } from '../../shared/session/session';
import { CreateRoomScreen } from './screens/CreateRoomScreen';
import { RoomScreen } from './screens/RoomScreen';
import { cancelAllReminders, synchronizeReminders } from './services/reminders';
import { invalidateRooms } from './services/roomQueries';
import { stopRoomSession } from './services/roomSession';
import { useRoomListStore } from './store/roomListStore';
import { setUserBlocked } from './store/roomStore';
import type { CreateRoomParams } from './types';

export interface RoomsParamList {
  Room: { roomId: string };
  CreateRoom: CreateRoomParams | undefined;
}

export const roomsFeature: Feature<RoomsParamList> = {
  routes: {
    Room: {
      component: RoomScreen,
      path: 'rooms/:roomId',
      hidesMinimizedRoom: true,
      options: { animation: 'slide_from_bottom' },
    },
    CreateRoom: { component: CreateRoomScreen },
  },
  start: () => [
    // A failed synchronization is repeated at the next connect.
    onServerMessage('ready', () => void synchronizeReminders().catch(noop)),
    onUserEvent('notification.received', ({ notification }) => {
      if (notification.type === 'roomStarted' || notification.type === 'roomDeleted') {
        invalidateRooms();
        synchronizeReminders().catch(noop);
      }
    }),
    onUserEvent('block.changed', ({ userId, isBlocked }) => setUserBlocked(userId, isBlocked)),
    onSessionEnd(() => {
      stopRoomSession();
      useRoomListStore.setState(useRoomListStore.getInitialState());
      void cancelAllReminders();
    }),
    // Removing the app from Android's Recents unmounts it, while the room's service keeps running.
    () => stopRoomSession(),
  ],
};
