import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api/apiError';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { ErrorState } from '../../../shared/components/states/ErrorState';
import { OfflineState } from '../../../shared/components/states/OfflineState';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { DepartureState, type DepartureKind } from '../components/room/DepartureState';
import { LiveRoom } from '../components/room/LiveRoom';
import { OtherRoomFooter } from '../components/room/OtherRoomFooter';
import { RoomSkeleton } from '../components/room/RoomSkeleton';
import { ScheduledRoom } from '../components/room/ScheduledRoom';
import { useRoomEntry } from '../hooks/useRoomEntry';
import { useRoomStore } from '../store/roomStore';

const refusals = [
  ['roomFull', 'full'],
  ['roomEnded', 'ended'],
  ['removedFromRoom', 'removed'],
  ['notFound', 'unavailable'],
] as const;

function getRefusalKind(error: unknown): DepartureKind | undefined {
  return refusals.find(([code]) => hasErrorCode(error, code))?.[1];
}

/** Why the user is not in the room, or not yet. */
function OutsideState({
  roomId,
  entry,
}: {
  roomId: string;
  entry: ReturnType<typeof useRoomEntry>;
}) {
  const { t } = useTranslation('rooms');
  const { query, isJoining, joinError, join } = entry;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const leaveReason = useRoomStore(({ departure }) =>
    departure?.roomId === roomId ? departure.reason : 'left',
  );
  const refusalKind = getRefusalKind(joinError ?? query.error);

  if (refusalKind) {
    return <DepartureState kind={refusalKind} onJoin={join} />;
  }
  if (query.data?.state === 'ended') {
    return <DepartureState kind="ended" onJoin={join} />;
  }
  if (!isOnline) {
    return <OfflineState message={t('offline')} />;
  }
  if (joinError) {
    return <ErrorState error={joinError} onRetry={join} />;
  }
  if (isJoining) {
    return <RoomSkeleton />;
  }
  if (!query.data && query.isEnabled) {
    return <QueryFallback query={query} skeleton={<RoomSkeleton />} />;
  }
  // After Leave the screen is sliding out, and needs no explanation.
  return isFocused && <DepartureState kind={leaveReason} onJoin={join} />;
}

function RoomContent({ roomId }: { roomId: string }) {
  const entry = useRoomEntry(roomId);

  if (entry.activeRoom) {
    return <LiveRoom room={entry.activeRoom} />;
  }
  if (entry.query.data?.state === 'scheduled') {
    return <ScheduledRoom room={entry.query.data} />;
  }
  return (
    <Screen header={<DetailHeader />} footer={<OtherRoomFooter />}>
      <ScrollContent>
        <OutsideState roomId={roomId} entry={entry} />
      </ScrollContent>
    </Screen>
  );
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  return <RoomContent key={route.params.roomId} roomId={route.params.roomId} />;
}
