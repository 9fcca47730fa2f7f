import { buildParticipant } from '../../../test/rooms';
import { listParticipantActions } from './participantActions';

it.each([
  ['host', {}, ['invite', 'makeCohost', 'remove']],
  ['host', { handRaised: true }, ['acceptHand', 'dismissHand', 'makeCohost', 'remove']],
  ['host', { invitedRole: 'cohost' }, ['withdrawInvitation', 'remove']],
  ['host', { role: 'cohost' }, ['mute', 'makeSpeaker', 'demote', 'remove']],
  ['host', { role: 'speaker', mutedByHost: true }, ['clearMute', 'makeCohost', 'demote', 'remove']],
  ['cohost', { role: 'speaker', mutedByHost: true }, ['makeCohost', 'demote', 'remove']],
  ['cohost', { role: 'host' }, []],
  ['speaker', {}, []],
  ['listener', { role: 'speaker' }, []],
])('lists the actions of a %s for the participant %j', (ownRole, target, expected) => {
  expect(listParticipantActions(ownRole, buildParticipant(target))).toEqual(expected);
});
