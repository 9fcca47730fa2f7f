import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../../shared/components/Card';
import { Icon } from '../../../../shared/components/Icon';
import { showSheet } from '../../../../shared/components/sheet/sheetStore';
import { Text } from '../../../../shared/components/Text';
import { AvatarStack } from '../../../../shared/components/users/AvatarStack';
import { filterVisibleUserIds, useRoomStore } from '../../store/roomStore';
import { Emoji } from '../Emoji';
import { HandQueueSheet } from './HandQueueSheet';

export function HandQueueCard({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const ownIndex = useRoomStore((state) => state.roster.handQueue.indexOf(state.ownUserId));
  const count = useRoomStore((state) => state.roster.handQueue.length);
  const users = useRoomStore(
    useShallow((state) =>
      filterVisibleUserIds(state, state.roster.handQueue)
        .slice(0, 3)
        .flatMap((userId) => state.roster.participants.get(userId)?.user ?? []),
    ),
  );

  if (count === 0) {
    return null;
  }
  return (
    <Card
      isPadded={false}
      onPress={() => showSheet(<HandQueueSheet roomId={roomId} />)}
      className="min-h-[58px] flex-row items-center gap-3 px-4 py-2"
    >
      <Emoji character="✋" size={18} />
      <View className="flex-1">
        <Text variant="bodyStrong">{t('hands.count', { count })}</Text>
        {ownIndex >= 0 && (
          <Text variant="meta" color="primary">
            {t('hands.ownIndex', { position: ownIndex + 1 })}
          </Text>
        )}
      </View>
      <AvatarStack users={users} size={32} />
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Card>
  );
}
