import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';
import { buildUser } from './builders';

const createdAt = '2026-08-01T12:00:00Z';

export function buildCategory(overrides: Partial<Schema<'Category'>> = {}): Schema<'Category'> {
  return {
    id: createId(),
    name: 'Match day',
    description: '',
    icon: 'matchDay',
    order: 1,
    topicCount: 0,
    ...overrides,
  };
}

export function buildTopic(overrides: Partial<Schema<'Topic'>> = {}): Schema<'Topic'> {
  return {
    id: createId(),
    categoryId: createId(),
    categoryName: 'Match day',
    author: buildUser({ displayName: 'Ines Duarte' }),
    title: 'Who starts on Saturday?',
    body: 'Make your case.',
    images: [],
    upvotes: 0,
    isUpvoted: false,
    replyCount: 0,
    lastSequence: 0,
    isMuted: false,
    lastReplyAt: createdAt,
    createdAt,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Schema<'Reply'>> = {}): Schema<'Reply'> {
  const sequence = overrides.sequence ?? 1;
  return {
    id: createId(),
    topicId: createId(),
    sequence,
    author: buildUser(),
    body: `Reply ${sequence}`,
    upvotes: 0,
    isUpvoted: false,
    createdAt,
    ...overrides,
  };
}

/** A poll whose options, with the ids "0", "1" and so on, have `voteCounts`. */
export function buildPoll(
  voteCounts: number[],
  overrides: Partial<Schema<'Poll'>> = {},
): Schema<'Poll'> {
  return {
    id: createId(),
    mode: 'single',
    options: voteCounts.map((voteCount, index) => ({
      id: String(index),
      text: `Option ${index + 1}`,
      voteCount,
    })),
    voterCount: voteCounts.reduce((sum, count) => sum + count),
    ownOptionIds: [],
    ...overrides,
  };
}
