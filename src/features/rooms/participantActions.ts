import type { RoomParticipant, RoomRole } from './types';

export type ParticipantAction =
  | 'acceptHand'
  | 'dismissHand'
  | 'invite'
  | 'withdrawInvitation'
  | 'mute'
  | 'clearMute'
  | 'makeCohost'
  | 'makeSpeaker'
  | 'demote'
  | 'remove';

/** The host tools that `ownRole` has for another participant, in menu order. */
export function listParticipantActions(
  ownRole: RoomRole,
  { role, handRaised, invitedRole, mutedByHost }: RoomParticipant,
): ParticipantAction[] {
  if (role === 'host' || (ownRole !== 'host' && ownRole !== 'cohost')) {
    return [];
  }
  const isListener = role === 'listener';
  const availability: [ParticipantAction, boolean][] = [
    ['acceptHand', handRaised],
    ['dismissHand', handRaised],
    ['invite', isListener && !handRaised && !invitedRole],
    ['withdrawInvitation', isListener && invitedRole !== undefined],
    ['mute', !isListener && !mutedByHost],
    ['clearMute', mutedByHost && ownRole === 'host'],
    ['makeCohost', role !== 'cohost' && invitedRole !== 'cohost'],
    ['makeSpeaker', role === 'cohost'],
    ['demote', !isListener],
    ['remove', true],
  ];
  return availability.filter(([, isAvailable]) => isAvailable).map(([action]) => action);
}
