import type { Schema } from '../src/shared/api/schema';

export function buildProfile(
  user: Schema<'UserSummary'>,
  overrides: Partial<Schema<'Profile'>> = {},
): Schema<'Profile'> {
  return {
    user,
    mood: '',
    about: '',
    role: 'member',
    points: 0,
    tierMinPoints: 0,
    nextTierMinPoints: 50,
    trophyCount: 0,
    friendCount: 0,
    topicCount: 0,
    replyCount: 0,
    newVisitorCount: 0,
    isFriend: false,
    createdAt: '2026-08-01T12:00:00Z',
    ...overrides,
  };
}
