import type { Schema } from '../../shared/api/schema';

export const reportReasons: Schema<'ReportReason'>[] = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'violence',
  'other',
];
