import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveTag, Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { formatCountdown } from '../../../../shared/format/time';
import { useNow } from '../../../../shared/hooks/useNow';
import { toDeviceTime } from '../../../../shared/realtime/serverClock';
import { useRoomStore } from '../../store/roomStore';
import type { Room } from '../../types';
import { StartTimeTag } from '../list/StartTimeTag';

const maxLargeTitleLength = 40;

function DurationTag({ startedAt }: { startedAt: string }) {
  const { t } = useTranslation('rooms');
  const elapsedSeconds = (useNow(1000) - toDeviceTime(startedAt)) / 1000;
  return <LiveTag label={t('room.live', { duration: formatCountdown(elapsedSeconds) })} />;
}

export function RoomTitle({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const isConnecting = useRoomStore(
    (state) => state.room?.id === room.id && state.connection === 'connecting',
  );
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        {room.startedAt ? (
          <DurationTag startedAt={room.startedAt} />
        ) : (
          <StartTimeTag scheduledAt={room.scheduledAt} />
        )}
        <Tag label={room.categoryName} />
        <Text variant="meta">{t(isConnecting ? 'status.connecting' : 'neverRecorded')}</Text>
      </View>
      <Text
        role="heading"
        variant={room.title.length > maxLargeTitleLength ? 'title' : 'titleLarge'}
      >
        {room.title}
      </Text>
    </View>
  );
}
