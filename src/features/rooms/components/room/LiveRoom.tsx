import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button';
import { DetailHeader } from '../../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../../shared/components/layout/Screen';
import type { Room } from '../../types';
import { FloatingReactions } from './FloatingReactions';
import { RoomBackdrop } from './RoomBackdrop';
import { RoomControls } from './RoomControls';
import { RoomHeaderActions } from './RoomHeaderActions';
import { requestLeave } from './roomMenus';
import { RoomNotices } from './RoomNotices';
import { RoomRoster } from './RoomRoster';

export function LiveRoom({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();

  const actions = (
    <>
      <RoomHeaderActions room={room} />
      <Button
        variant="destructive"
        size="small"
        label={t('room.leave')}
        accessibilityLabel={t('room.leaveLabel')}
        onPress={() => requestLeave(room.id, () => navigation.goBack())}
      />
    </>
  );

  return (
    <Screen
      header={
        <>
          <RoomBackdrop />
          <DetailHeader backIcon="chevron-down" backLabel={t('room.minimize')} actions={actions} />
        </>
      }
      footer={<RoomControls roomId={room.id} />}
    >
      <RoomNotices room={room} />
      <RoomRoster room={room} />
      <FloatingReactions />
    </Screen>
  );
}
