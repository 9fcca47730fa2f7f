import { Pressable, View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { useOpenRoom } from '../../hooks/useOpenRoom';
import type { Room } from '../../types';
import { HostRow } from './HostRow';
import { ScheduledRoomActions } from './ScheduledRoomActions';
import { StartTimeTag } from './StartTimeTag';

export function ScheduledRoomCard({ room }: { room: Room }) {
  const openRoom = useOpenRoom();
  return (
    <Card className="gap-2.5">
      <Pressable role="button" onPress={() => openRoom(room)} className="gap-3 active:opacity-70">
        <View className="flex-row items-center justify-between gap-3">
          <Tag label={room.categoryName} />
          <StartTimeTag scheduledAt={room.scheduledAt} />
        </View>
        <Text variant="heading">{room.title}</Text>
      </Pressable>
      <HostRow room={room} trailing={<ScheduledRoomActions room={room} size="small" />} />
    </Card>
  );
}
