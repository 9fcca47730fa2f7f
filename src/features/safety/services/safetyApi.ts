import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export function createReport(body: Schema<'CreateReportRequest'>) {
  return api.post('/reports', { body });
}

export function blockUser(userId: string) {
  return api.put('/blocks/{userId}', { path: { userId } });
}

export function unblockUser(userId: string) {
  return api.delete('/blocks/{userId}', { path: { userId } });
}

export function listBlockedUsers(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/blocks', { query: { cursor }, signal });
}
