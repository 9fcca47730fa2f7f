import { useNavigation } from '@react-navigation/native';
import { cacheRoom } from '../services/roomQueries';
import type { Room } from '../types';

/** Returns a function that opens the Room screen with the listed data, so that it joins at once. */
export function useOpenRoom(): (room: Room) => void {
  const navigation = useNavigation();
  return (room) => {
    cacheRoom(room);
    navigation.navigate('Room', { roomId: room.id });
  };
}
