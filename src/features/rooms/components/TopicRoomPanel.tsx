import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { Text } from '../../../shared/components/Text';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { useCommand } from '../hooks/useCommand';
import { useOpenRoom } from '../hooks/useOpenRoom';
import { useListedRooms } from '../hooks/useListedRooms';
import { joinRoom } from '../services/roomSession';
import { useRoomStore } from '../store/roomStore';
import type { Room } from '../types';
import { ScheduledRoomCard } from './list/ScheduledRoomCard';
import { RoomStrip } from './RoomStrip';

function TopicLiveRoom({ room }: { room: Room }) {
  const { t } = useTranslation(['rooms', 'common']);
  const openRoom = useOpenRoom();
  const isInside = useRoomStore((state) => state.room?.id === room.id);
  const join = useCommand(() => joinRoom(room.id));
  const { title } = room;

  return (
    <RoomStrip
      room={room}
      tag={
        <Text variant="sectionLabel" color="liveIndicator">
          {t('common:live')}
        </Text>
      }
      trailing={
        <Button
          size="small"
          variant={isInside ? 'secondary' : 'primary'}
          label={t(isInside ? 'open' : 'topic.listen')}
          accessibilityLabel={t(isInside ? 'topic.openLabel' : 'topic.listenLabel', { title })}
          isBusy={join.isPending}
          onPress={isInside ? () => openRoom(room) : join.run}
        />
      }
    />
  );
}

interface TopicRoomPanelProps {
  topicId: string;
  topicTitle: string;
  categoryId: string;
  className?: string;
}

/** A topic's live room, which is joined minimized, or else its next room and a way to start one. */
export function TopicRoomPanel({
  topicId,
  topicTitle,
  categoryId,
  className,
}: TopicRoomPanelProps) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const liveRoom = useListedRooms({ state: 'live', topicId }).rooms?.[0];
  const nextRoom = useListedRooms({ state: 'scheduled', topicId, limit: 1 }).rooms?.[0];

  if (!isOnline) {
    return null;
  }
  return (
    <View className={clsx('gap-3', className)}>
      {liveRoom ? (
        <TopicLiveRoom room={liveRoom} />
      ) : (
        <Card isPadded={false}>
          <SettingsRow
            icon="mic-outline"
            title={t('topic.startTitle')}
            subtitle={t('topic.startMessage')}
            onPress={() =>
              navigation.navigate('CreateRoom', { topicId, categoryId, title: topicTitle })
            }
          />
        </Card>
      )}
      {nextRoom && !liveRoom && <ScheduledRoomCard room={nextRoom} />}
    </View>
  );
}
