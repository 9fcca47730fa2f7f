import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../../shared/components/Card';
import { SettingsRow } from '../../../../shared/components/SettingsRow';
import { Text } from '../../../../shared/components/Text';
import { filterVisibleUserIds, useRoomStore } from '../../store/roomStore';
import { emptyRoster, listListeners } from '../../store/roster';
import type { Room } from '../../types';
import { CallInCard } from '../hands/CallInCard';
import { HandQueueCard } from '../hands/HandQueueCard';
import { ListenerTile } from '../participants/ListenerTile';
import { SpeakerGrid } from '../participants/SpeakerGrid';
import { shareRoom } from './roomMenus';
import { RosterSkeleton } from './RoomSkeleton';
import { RoomTitle } from './RoomTitle';

const listenerColumnCount = 6;
const listPadding = 12;

function ListenerHeading({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const count = useRoomStore((state) => listListeners(state.roster).length);
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="sectionLabel">
        {t('room.listeners', { count })}
      </Text>
      {count === 0 && (
        <Card isPadded={false}>
          <SettingsRow
            icon="share-outline"
            title={t('room.noListeners')}
            subtitle={t('room.noListenersMessage')}
            onPress={() => shareRoom(room)}
          />
        </Card>
      )}
    </View>
  );
}

const RosterHeader = memo(function RosterHeader({ room }: { room: Room }) {
  const isLoaded = useRoomStore((state) => state.roster !== emptyRoster);
  return (
    <View className="gap-4 px-2 pb-1">
      <RoomTitle room={room} />
      {isLoaded ? (
        <>
          <SpeakerGrid roomId={room.id} />
          <CallInCard roomId={room.id} />
          <HandQueueCard roomId={room.id} />
          <ListenerHeading room={room} />
        </>
      ) : (
        <RosterSkeleton />
      )}
    </View>
  );
});

/** The scrolling body of a live room. Each tile subscribes to its own participant. */
export function RoomRoster({ room }: { room: Room }) {
  const listenerIds = useRoomStore(
    useShallow((state) =>
      filterVisibleUserIds(
        state,
        listListeners(state.roster).map(({ user }) => user.id),
      ),
    ),
  );
  const renderListener = useCallback(
    ({ item }: { item: string }) => <ListenerTile roomId={room.id} userId={item} />,
    [room.id],
  );

  return (
    <FlashList
      data={listenerIds}
      numColumns={listenerColumnCount}
      keyExtractor={(userId) => userId}
      renderItem={renderListener}
      ListHeaderComponent={<RosterHeader room={room} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom: 24 }}
    />
  );
}
