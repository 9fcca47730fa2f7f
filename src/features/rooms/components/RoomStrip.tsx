import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../../shared/components/Gradient';
import { Text } from '../../../shared/components/Text';
import { AvatarStack } from '../../../shared/components/users/AvatarStack';
import { gradients } from '../../../shared/theme/tokens';
import type { Room } from '../types';

interface RoomStripProps {
  room: Room;
  /** Goes before the listener count. */
  tag?: ReactNode;
  trailing: ReactNode;
}

/** A live room in one row, for the screens of other features. */
export function RoomStrip({ room, tag, trailing }: RoomStripProps) {
  const { t } = useTranslation('rooms');
  const users = room.speakers.length > 0 ? room.speakers : [room.host];
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-card p-4">
      <Gradient colors={gradients.liveCard} direction="horizontal" />
      <AvatarStack users={users} maxCount={2} surfaceColor="primaryDeep" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {room.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {tag}
          <Text variant="meta" color="textSecondary">
            {t('card.listening', { count: room.listenerCount })}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}
