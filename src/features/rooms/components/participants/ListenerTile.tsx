import { memo } from 'react';
import { useParticipant } from '../../hooks/useParticipant';
import type { ParticipantPath } from '../../services/hostTools';
import { ParticipantTile } from './ParticipantTile';

const handBadge = { icon: 'hand-right', color: 'rewardAccent' } as const;

export const ListenerTile = memo(function ListenerTile({ roomId, userId }: ParticipantPath) {
  const participant = useParticipant(userId);
  return (
    participant && (
      <ParticipantTile
        roomId={roomId}
        participant={participant}
        badge={participant.handRaised ? handBadge : undefined}
      />
    )
  );
});
