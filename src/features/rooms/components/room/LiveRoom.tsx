import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Gradient } from '../../../../shared/components/Gradient';
import { DetailHeader } from '../../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../../shared/components/layout/Screen';
import { colors } from '../../../../shared/theme/tokens';
import type { Room } from '../../types';
import { HandQueueButton } from '../hands/HandQueueButton';
import { FloatingReactions } from './FloatingReactions';
import { RoomBackdrop } from './RoomBackdrop';
import { RoomControls } from './RoomControls';
import { RoomHeaderActions } from './RoomHeaderActions';
import { requestLeave } from './roomMenus';
import { RoomNotices } from './RoomNotices';
import { RoomRoster } from './RoomRoster';

const fadeColors = [colors.background, colors.background] as const;

export function LiveRoom({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();

  const actions = (
    <>
      <HandQueueButton roomId={room.id} />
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
      <View className="pointer-events-none absolute inset-x-0 bottom-0 h-6">
        <Gradient direction="vertical" colors={fadeColors} opacities={[0, 1]} />
      </View>
      <FloatingReactions />
    </Screen>
  );
}
