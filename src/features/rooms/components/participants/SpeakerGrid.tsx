import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { useRoomStore } from '../../store/roomStore';
import { listSpeakers } from '../../store/roster';
import { SpeakerTile } from './SpeakerTile';

export function SpeakerGrid({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const speakerIds = useRoomStore(
    useShallow((state) => listSpeakers(state.roster).map(({ user }) => user.id)),
  );
  const title = t('room.speakers', { count: speakerIds.length, max: fieldLimits.roomSpeakers.max });

  return (
    <Section title={title}>
      {speakerIds.length === 0 ? (
        <Text variant="bodySmall" color="textTertiary">
          {t('room.noSpeakers')}
        </Text>
      ) : (
        <View className="-my-1 flex-row flex-wrap">
          {speakerIds.map((userId) => (
            <View key={userId} className="w-1/4">
              <SpeakerTile roomId={roomId} userId={userId} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}
