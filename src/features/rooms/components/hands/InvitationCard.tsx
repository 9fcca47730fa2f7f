import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { IconButton } from '../../../../shared/components/IconButton';
import { Text } from '../../../../shared/components/Text';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useCommand } from '../../hooks/useCommand';
import { acceptInvitation, declineInvitation } from '../../services/participation';
import { selectOwnParticipant, useRoomStore } from '../../store/roomStore';

export function InvitationCard({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');
  const invitedRole = useRoomStore((state) => selectOwnParticipant(state)?.invitedRole);
  const acceptance = useCommand(() => acceptInvitation(roomId));
  const refusal = useCommand(() => declineInvitation(roomId));
  const title = invitedRole ? t('invitation.title', { context: invitedRole }) : undefined;
  useAnnouncement(title);
  if (!invitedRole) {
    return null;
  }

  return (
    <View
      role="alert"
      className="mb-1 flex-row items-center gap-2 rounded-bubble bg-highlightBackground py-3 pl-4 pr-3"
    >
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="meta" color="textSecondary">
          {t('invitation.message')}
        </Text>
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        label={t('invitation.decline')}
        isDisabled={refusal.isPending}
        onPress={refusal.run}
      />
      <Button
        size="small"
        label={t('invitation.accept')}
        isBusy={acceptance.isPending}
        onPress={acceptance.run}
      />
    </View>
  );
}
