import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/components/IconButton';
import { useOpenTopic } from '../../hooks/useOpenTopic';
import type { Room } from '../../types';
import { showRoomMenu } from './roomMenus';

export function RoomHeaderActions({ room }: { room: Room }) {
  const { t } = useTranslation(['rooms', 'common']);
  const openTopic = useOpenTopic();
  const { topic } = room;
  return (
    <>
      {topic && (
        <IconButton
          icon="newspaper-outline"
          label={t('room.openTopic', { title: topic.title })}
          onPress={() => openTopic(topic.id)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => showRoomMenu(room)}
      />
    </>
  );
}
