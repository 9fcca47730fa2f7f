import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../../shared/api/schema';
import { IconButton } from '../../../../shared/components/IconButton';
import { Text } from '../../../../shared/components/Text';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { getDisplayName } from '../../../../shared/format/users';
import { useCommand } from '../../hooks/useCommand';
import { useParticipant } from '../../hooks/useParticipant';
import {
  dismissRaisedHand,
  setParticipantRole,
  type ParticipantPath,
} from '../../services/hostTools';
import { selectCanModerate, useRoomStore } from '../../store/roomStore';
import { showParticipantMenu } from '../participants/showParticipantMenu';

function HandActions({ path, name }: { path: ParticipantPath; name: string }) {
  const { t } = useTranslation('rooms');
  const acceptance = useCommand(() => setParticipantRole(path, 'speaker'));
  const dismissal = useCommand(() => dismissRaisedHand(path));
  return (
    <>
      <IconButton
        icon="close"
        iconSize={20}
        label={t('hands.dismissLabel', { name })}
        isDisabled={dismissal.isPending}
        onPress={dismissal.run}
      />
      <IconButton
        variant="primary"
        icon="checkmark"
        label={t('hands.acceptLabel', { name })}
        isDisabled={acceptance.isPending}
        onPress={acceptance.run}
      />
    </>
  );
}

interface HandQueueRowProps extends ParticipantPath {
  /** Present only for the host and co-hosts. */
  hand?: Schema<'RaisedHand'>;
}

export function HandQueueRow({ hand, ...path }: HandQueueRowProps) {
  const { t } = useTranslation('rooms');
  const user = useParticipant(path.userId)?.user;
  const index = useRoomStore((state) => state.roster.handQueue.indexOf(path.userId));
  const canModerate = useRoomStore(selectCanModerate);
  if (!user) {
    return null;
  }

  return (
    <View className="gap-1.5 py-2">
      <View className="flex-row items-center gap-1.5">
        <Text variant="metaStrong" color="textTertiary" className="min-w-5">
          {index + 1}
        </Text>
        <UserRow
          user={user}
          subtitle={hand?.hasSpoken ? t('hands.hasSpoken') : `@${user.username}`}
          onPress={() => showParticipantMenu(path.roomId, user)}
          trailing={canModerate && <HandActions path={path} name={getDisplayName(user)} />}
          className="flex-1"
        />
      </View>
      {hand?.subject ? (
        <View className="ml-[26px] rounded-row bg-backgroundInset px-3 py-2">
          <Text variant="bodySmall" color="textSecondary">
            {hand.subject}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
