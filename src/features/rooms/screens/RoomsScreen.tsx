import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../shared/components/ChipRow';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { OfflineState } from '../../../shared/components/states/OfflineState';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { LiveRoomCard } from '../components/list/LiveRoomCard';
import { RoomListSkeleton } from '../components/list/RoomListSkeleton';
import { ScheduledRoomCard } from '../components/list/ScheduledRoomCard';
import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { useListedRooms } from '../hooks/useListedRooms';
import { useRoomListStore } from '../store/roomListStore';
import type { Room } from '../types';

const listStates = ['live', 'scheduled'] as const;

function renderRoom({ item: room }: { item: Room }) {
  return room.state === 'live' ? <LiveRoomCard room={room} /> : <ScheduledRoomCard room={room} />;
}

function RoomList() {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const { state, categoryId } = useRoomListStore();
  const { query, rooms } = useListedRooms({ state, categoryId });
  const { options: categories = [] } = useCategoryOptions();
  // The empty and error states have a button of their own, which this one would cover.
  const hasFloatingButton = rooms ? rooms.length > 0 : !query.isError;
  const openForm = () =>
    navigation.navigate('CreateRoom', { categoryId, isScheduled: state === 'scheduled' });

  return (
    <>
      <SegmentedControl
        label={t('list.tabs')}
        options={listStates.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={state}
        onChange={(value) => useRoomListStore.setState({ state: value })}
        className="mx-gutter"
      />
      <ChipRow<string | undefined>
        label={t('list.category')}
        options={[{ value: undefined, label: t('list.allCategories') }, ...categories]}
        value={categoryId}
        onChange={(value) => useRoomListStore.setState({ categoryId: value })}
        className="py-2"
      />
      <PagedList
        key={`${state}/${categoryId ?? ''}`}
        hasFloatingButton={hasFloatingButton}
        query={query}
        items={rooms}
        keyExtractor={(room) => room.id}
        renderItem={renderRoom}
        skeleton={<RoomListSkeleton />}
        empty={
          <EmptyState
            icon={state === 'live' ? 'mic-outline' : 'calendar-outline'}
            title={t(`list.empty.${state}.title`)}
            message={t(`list.empty.${state}.message`)}
            action={{ label: t(`list.empty.${state}.action`), onPress: openForm }}
          />
        }
      />
      {hasFloatingButton && <FloatingButton label={t('list.create')} onPress={openForm} />}
    </>
  );
}

export function RoomsScreen() {
  const { t } = useTranslation('rooms');
  const isOnline = useIsOnline();
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      {isOnline ? (
        <RoomList />
      ) : (
        <ScrollContent>
          <OfflineState message={t('offline')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
