import { api } from '../../../shared/api/client';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';
import type { Decision } from '../decisions';

interface QueueFilter {
  reason?: Schema<'ReportReason'>;
  cursor?: string;
  limit?: number;
}

export function listQueue(query: QueueFilter, signal: AbortSignal) {
  return api.get('/moderation/reports', { query, signal });
}

export function getReportDetail(reportId: string, signal: AbortSignal) {
  return api.get('/moderation/reports/{reportId}', { path: { reportId }, signal });
}

export function decideReport(reportId: string, decision: Decision) {
  return api.post('/moderation/reports/{reportId}/decision', {
    path: { reportId },
    body: { id: createId(), ...decision },
  });
}

export function listActions(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/moderation/actions', { query: { cursor }, signal });
}

export function listSuspensions(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/moderation/suspensions', { query: { cursor }, signal });
}

export function liftSuspension(userId: string) {
  return api.delete('/moderation/suspensions/{userId}', { path: { userId } });
}
