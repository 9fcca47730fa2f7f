import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/components/IconButton';
import { showSheet } from '../../../../shared/components/sheet/sheetStore';
import { selectCanModerate, useRoomStore } from '../../store/roomStore';
import { HandQueueSheet } from './HandQueueSheet';

/** Keeps raised hands in a host's view, since a full speaker grid pushes their card off the screen. */
export function HandQueueButton({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const count = useRoomStore((state) =>
    selectCanModerate(state) ? state.roster.handQueue.length : 0,
  );

  if (count === 0) {
    return null;
  }
  return (
    <IconButton
      icon="hand-right"
      color="rewardAccent"
      iconSize={20}
      label={t('hands.title')}
      badgeCount={count}
      onPress={() => showSheet(<HandQueueSheet roomId={roomId} />)}
    />
  );
}
