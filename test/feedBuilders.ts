import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';
import { buildImage, buildUser } from './builders';

export function buildFeedItem(overrides: Partial<Schema<'FeedItem'>> = {}): Schema<'FeedItem'> {
  return {
    id: createId(),
    type: 'photo',
    author: buildUser(),
    caption: 'Away end was bouncing',
    images: [buildImage()],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    createdAt: '2026-08-01T12:00:00Z',
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Schema<'Comment'>> = {}): Schema<'Comment'> {
  return {
    id: createId(),
    author: buildUser({ displayName: 'Ana Silva' }),
    text: 'What a day',
    createdAt: '2026-08-01T12:05:00Z',
    ...overrides,
  };
}
