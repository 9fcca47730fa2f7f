import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../shared/components/Text';
import { useParticipant } from '../../hooks/useParticipant';
import { useServerCountdown } from '../../hooks/useServerCountdown';
import type { ParticipantPath } from '../../services/hostTools';
import { useRoomStore } from '../../store/roomStore';
import { ParticipantTile } from './ParticipantTile';

const mutedBadge = { icon: 'mic-off', color: 'destructive' } as const;
const mutedByHostBadge = { icon: 'lock-closed', color: 'destructive' } as const;

function TimeLeft({ deadline }: { deadline: string }) {
  const { t } = useTranslation('rooms');
  return (
    <Text variant="captionStrong" color="rewardAccent" style={{ fontVariant: ['tabular-nums'] }}>
      {t('participant.timeLeft', { countdown: useServerCountdown(deadline) })}
    </Text>
  );
}

export const SpeakerTile = memo(function SpeakerTile({ roomId, userId }: ParticipantPath) {
  const { t } = useTranslation('rooms');
  const participant = useParticipant(userId);
  const isActive = useRoomStore((state) => state.activeSpeakerIds.includes(userId));
  if (!participant) {
    return null;
  }
  const { role, isMicrophoneOn, mutedByHost, speakingUntil } = participant;
  const closedBadge = mutedByHost ? mutedByHostBadge : mutedBadge;

  return (
    <ParticipantTile
      roomId={roomId}
      participant={participant}
      isSpeaking={isActive && isMicrophoneOn}
      badge={isMicrophoneOn ? undefined : closedBadge}
    >
      {speakingUntil ? (
        <TimeLeft deadline={speakingUntil} />
      ) : (
        <Text variant="caption">{t(`roles.${role}`)}</Text>
      )}
    </ParticipantTile>
  );
});
