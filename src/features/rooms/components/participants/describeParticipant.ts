import { t } from 'i18next';
import type { RoomParticipant } from '../../types';

function getStateKey({
  role,
  mutedByHost,
  handRaised,
  invitedRole,
  isMicrophoneOn,
}: RoomParticipant) {
  if (handRaised) {
    return 'handRaised';
  }
  if (mutedByHost) {
    return 'mutedByHost';
  }
  if (role === 'listener') {
    return invitedRole && 'invited';
  }
  return isMicrophoneOn ? undefined : 'muted';
}

/** The role and the state, such as "Speaker, muted". */
export function describeParticipant(participant: RoomParticipant, isSpeaking = false): string {
  const stateKey = isSpeaking ? 'speaking' : getStateKey(participant);
  const role = t(`rooms:roles.${participant.role}`);
  return stateKey ? `${role}, ${t(`rooms:participant.${stateKey}`)}` : role;
}
