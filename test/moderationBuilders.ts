import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';
import { buildUser } from './builders';

const createdAt = '2027-01-09T12:00:00Z';

export function buildContent(text: string): Schema<'ReportedContent'> {
  return { title: '', text, images: [] };
}

export function buildQueueEntry(
  overrides: Partial<Schema<'ModerationQueueEntry'>> = {},
): Schema<'ModerationQueueEntry'> {
  return {
    id: createId(),
    targetType: 'reply',
    targetId: createId(),
    author: buildUser({ displayName: 'Dan Cole' }),
    earlierActionCount: 0,
    reportCount: 1,
    reasons: ['harassment'],
    isLiveRoom: false,
    snapshot: buildContent('Nobody wants you here'),
    createdAt,
    ...overrides,
  };
}

export function buildReportDetail(
  entry: Schema<'ModerationQueueEntry'>,
  overrides: Partial<Schema<'ReportDetail'>> = {},
): Schema<'ReportDetail'> {
  const { id, snapshot } = entry;
  return {
    entry,
    reports: [{ id, reason: 'harassment', status: 'open', snapshot, createdAt }],
    context: { location: '', earlierLines: [] },
    current: snapshot,
    earlierActions: [],
    ...overrides,
  };
}
