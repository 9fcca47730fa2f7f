import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { LiveTag, Tag } from '../../../../shared/components/Tag';
import { Text } from '../../../../shared/components/Text';
import { AvatarStack } from '../../../../shared/components/users/AvatarStack';
import { useOpenRoom } from '../../hooks/useOpenRoom';
import { useRoomStore } from '../../store/roomStore';
import type { Room } from '../../types';

export function LiveRoomCard({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const openRoom = useOpenRoom();
  const isInside = useRoomStore((state) => state.room?.id === room.id);
  const { title, speakers, speakerCount, listenerCount } = room;

  return (
    <Card className="gap-3">
      <Pressable role="button" onPress={() => openRoom(room)} className="gap-3 active:opacity-70">
        <View className="flex-row items-center justify-between gap-3">
          <Tag label={room.categoryName} />
          <LiveTag />
        </View>
        <Text variant="heading">{title}</Text>
      </Pressable>
      <View className="flex-row items-center gap-3">
        <AvatarStack users={speakers.length > 0 ? speakers : [room.host]} />
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          <IconLabel
            icon="mic-outline"
            text={String(speakerCount)}
            label={t('card.speakers', { count: speakerCount })}
          />
          <IconLabel
            icon="headset-outline"
            text={String(listenerCount)}
            label={t('card.listening', { count: listenerCount })}
          />
        </View>
        <Button
          size="small"
          variant={isInside ? 'secondary' : 'primary'}
          label={t(isInside ? 'card.return' : 'card.join')}
          accessibilityLabel={t(isInside ? 'card.returnLabel' : 'card.joinLabel', { title })}
          onPress={() => openRoom(room)}
          className="min-w-[72px]"
        />
      </View>
    </Card>
  );
}
