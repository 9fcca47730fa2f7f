import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { LiveTag } from '../../../shared/components/Tag';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { useOpenRoom } from '../hooks/useOpenRoom';
import { useListedRooms } from '../hooks/useListedRooms';
import { RoomStrip } from './RoomStrip';

/** The largest live room that a friend hosts. Renders nothing if there is none. */
export function LiveRoomBanner({ className }: { className?: string }) {
  const { t } = useTranslation('rooms');
  const openRoom = useOpenRoom();
  const isOnline = useIsOnline();
  const room = useListedRooms({ state: 'live', hostedByFriends: true, limit: 1 }).rooms?.[0];

  if (!room || !isOnline) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('card.joinLabel', { title: room.title })}
      onPress={() => openRoom(room)}
      className={clsx('active:opacity-80', className)}
    >
      <RoomStrip room={room} trailing={<LiveTag />} />
    </Pressable>
  );
}
