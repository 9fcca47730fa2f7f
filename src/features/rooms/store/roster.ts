import type { Schema } from '../../../shared/api/schema';
import { normalizeForSearch } from '../../../shared/format/normalizeForSearch';
import type { RoomParticipant } from '../types';

/** The versioned state of a live room. An unchanged participant keeps its object identity. */
export interface Roster {
  version: number;
  status: Schema<'RoomStatus'>;
  /** By user id, in order of arrival. */
  participants: ReadonlyMap<string, RoomParticipant>;
  handQueue: string[];
}

export const emptyRoster: Roster = {
  version: -1,
  status: {},
  participants: new Map(),
  handQueue: [],
};

export function createRoster(snapshot: Schema<'RoomSnapshotMessage'>): Roster {
  const { version, status, participants, handQueue } = snapshot;
  const entries = participants.map((participant) => [participant.user.id, participant] as const);
  return { version, status, participants: new Map(entries), handQueue };
}

export function applyRosterChange(roster: Roster, change: Schema<'RoomChangedMessage'>): Roster {
  const participants = new Map(roster.participants);
  change.leftUserIds.forEach((userId) => participants.delete(userId));
  change.participants.forEach((participant) => participants.set(participant.user.id, participant));
  return {
    version: change.version,
    status: change.status,
    participants,
    handQueue: change.handQueue ?? roster.handQueue,
  };
}

/** Ordered by speaker slot, so the host is first and a role change reorders no one. */
export function listSpeakers({ participants }: Roster): RoomParticipant[] {
  return Array.from(participants.values())
    .filter(({ role }) => role !== 'listener')
    .sort((first, second) => (first.speakerSlot ?? 0) - (second.speakerSlot ?? 0));
}

export function listListeners({ participants }: Roster): RoomParticipant[] {
  return Array.from(participants.values()).filter(({ role }) => role === 'listener');
}

/** Speakers first, then listeners, whose display name or username contains `query`. */
export function searchParticipants(roster: Roster, query: string): RoomParticipant[] {
  const participants = [...listSpeakers(roster), ...listListeners(roster)];
  const term = normalizeForSearch(query);
  if (term === '') {
    return participants;
  }
  return participants.filter(({ user }) =>
    normalizeForSearch(`${user.displayName} @${user.username}`).includes(term),
  );
}
