import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';

export function buildAccount(overrides: Partial<Schema<'Account'>> = {}): Schema<'Account'> {
  return {
    id: createId(),
    phone: '+447400123456',
    username: 'maya',
    displayName: 'Maya Okafor',
    about: '',
    mood: '',
    points: 0,
    rankTier: 1,
    role: 'member',
    status: 'active',
    isProfileComplete: true,
    createdAt: '2026-08-01T12:00:00Z',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<Schema<'UserSummary'>> = {}): Schema<'UserSummary'> {
  return {
    id: createId(),
    username: 'leo',
    displayName: 'Leo Brandt',
    rankTier: 1,
    isDeleted: false,
    ...overrides,
  };
}

export function buildImage(overrides: Partial<Schema<'Image'>> = {}): Schema<'Image'> {
  const id = overrides.id ?? createId();
  return {
    id,
    url: `/media/${id}.jpg`,
    thumbnailUrl: `/media/${id}-thumbnail.jpg`,
    width: 1600,
    height: 1200,
    isPrivate: false,
    ...overrides,
  };
}
