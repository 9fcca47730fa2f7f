import { buildUser } from '../../../../test/builders';
import { buildParticipant } from '../../../../test/rooms';
import { applyRosterChange, createRoster, listSpeakers, searchParticipants } from './roster';

const emptyChange = { version: 2, status: {}, participants: [], leftUserIds: [] };

function buildRoster(participants, handQueue = []) {
  return createRoster({ version: 1, status: {}, participants, handQueue });
}

it('keeps the identity of a participant that a change does not name', () => {
  const unchanged = buildParticipant();
  const change = { ...emptyChange, participants: [buildParticipant()] };
  const actual = applyRosterChange(buildRoster([unchanged]), change);
  expect(actual.participants.get(unchanged.user.id)).toBe(unchanged);
});

it('removes the participants who left', () => {
  const participant = buildParticipant();
  const change = { ...emptyChange, leftUserIds: [participant.user.id] };
  expect(applyRosterChange(buildRoster([participant]), change).participants.size).toBe(0);
});

it('keeps the hand queue when a change omits it', () => {
  expect(applyRosterChange(buildRoster([], ['b', 'c']), emptyChange).handQueue).toEqual(['b', 'c']);
});

it('orders speakers by slot', () => {
  const speaker = buildParticipant({ role: 'speaker', speakerSlot: 3 });
  const host = buildParticipant({ role: 'host', speakerSlot: 0 });
  expect(listSpeakers(buildRoster([speaker, buildParticipant(), host]))).toEqual([host, speaker]);
});

it('finds a participant regardless of case and diacritics', () => {
  const expected = buildParticipant({ user: buildUser({ displayName: 'İlker Yılmaz' }) });
  const roster = buildRoster([buildParticipant(), expected]);
  expect(searchParticipants(roster, ' ILKER yil')).toEqual([expected]);
});
