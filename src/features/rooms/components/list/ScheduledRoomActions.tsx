import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { IconButton } from '../../../../shared/components/IconButton';
import { confirmAction } from '../../../../shared/components/sheet/confirmAction';
import { showToast } from '../../../../shared/components/toast/toastStore';
import { useAccountId } from '../../../../shared/session/sessionStore';
import { useCommand } from '../../hooks/useCommand';
import { useOpenRoom } from '../../hooks/useOpenRoom';
import { toggleReminder } from '../../services/reminders';
import { deleteRoom, startRoom } from '../../services/roomsApi';
import type { Room } from '../../types';

interface ScheduledRoomActionsProps {
  room: Room;
  size: 'large' | 'small';
  onDeleted?: () => void;
}

function HostActions({ room: { id, title }, size, onDeleted }: ScheduledRoomActionsProps) {
  const { t } = useTranslation('rooms');
  const openRoom = useOpenRoom();
  const start = useCommand(() => startRoom(id).then(openRoom));
  const deletion = useCommand(async () => {
    const isConfirmed = await confirmAction({
      title: t('scheduled.deleteTitle'),
      message: t('scheduled.deleteMessage'),
      confirmLabel: t('scheduled.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRoom(id);
      showToast(t('scheduled.deleted'));
      onDeleted?.();
    }
  });

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="trash-outline"
        iconSize={20}
        color="destructive"
        label={t('scheduled.deleteLabel', { title })}
        isDisabled={deletion.isPending}
        onPress={deletion.run}
      />
      <Button
        size={size}
        label={t('scheduled.start')}
        accessibilityLabel={t('scheduled.startLabel', { title })}
        isBusy={start.isPending}
        onPress={start.run}
        className={clsx('min-w-[72px]', size === 'large' && 'flex-1')}
      />
    </View>
  );
}

/** Start and Delete for the host, and Remind me for everyone else. */
export function ScheduledRoomActions(props: ScheduledRoomActionsProps) {
  const { t } = useTranslation('rooms');
  const { room, size } = props;
  const accountId = useAccountId();

  if (room.host.id === accountId) {
    return <HostActions key={room.id} {...props} />;
  }
  const labelKey = room.hasReminder ? 'isSet' : 'add';
  return (
    <Button
      size={size}
      variant={room.hasReminder ? 'secondary' : 'primary'}
      icon={room.hasReminder ? undefined : 'notifications-outline'}
      label={t(`reminder.${labelKey}`)}
      accessibilityLabel={t(`reminder.${labelKey}Label`, { title: room.title })}
      onPress={() => void toggleReminder(room)}
    />
  );
}
