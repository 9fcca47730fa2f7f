import { useTranslation } from 'react-i18next';
import { Card } from '../../../../shared/components/Card';
import { DetailHeader } from '../../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../../shared/components/layout/ScrollContent';
import { EmptyState } from '../../../../shared/components/states/EmptyState';
import { OfflineNotice } from '../../../../shared/components/states/OfflineState';
import { useCloseScreen } from '../../../../shared/navigation/useCloseScreen';
import { useAccountId } from '../../../../shared/session/sessionStore';
import type { Room } from '../../types';
import { HostRow } from '../list/HostRow';
import { ScheduledRoomActions } from '../list/ScheduledRoomActions';
import { OtherRoomFooter } from './OtherRoomFooter';
import { RoomBackdrop } from './RoomBackdrop';
import { RoomHeaderActions } from './RoomHeaderActions';
import { RoomTitle } from './RoomTitle';

export function ScheduledRoom({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const closeScreen = useCloseScreen();
  const isHost = useAccountId() === room.host.id;

  return (
    <Screen
      header={
        <>
          <RoomBackdrop />
          <DetailHeader actions={<RoomHeaderActions room={room} />} />
        </>
      }
      footer={
        <OtherRoomFooter>
          <ScheduledRoomActions room={room} size="large" onDeleted={closeScreen} />
        </OtherRoomFooter>
      }
    >
      <OfflineNotice />
      <ScrollContent className="gap-4">
        <RoomTitle room={room} />
        <Card>
          <HostRow room={room} />
        </Card>
        <EmptyState
          isCompact
          icon="mic-outline"
          title={t('scheduled.notStarted')}
          message={t(isHost ? 'scheduled.hostHint' : 'scheduled.hint')}
        />
      </ScrollContent>
    </Screen>
  );
}
