import { useQuery } from '@tanstack/react-query';
import { removePagedItem } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import {
  getReportDetail,
  listActions,
  listQueue,
  listSuspensions,
} from '../services/moderationApi';

// No query here is persisted: reported content must not stay on a moderator's device.
const listsKey = ['moderation', 'lists'];
const countKey = [...listsKey, 'openReportCount'];
const queueKey = [...listsKey, 'queue'];

export function refreshModerationLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listsKey });
}

export function removeFromQueue(reportId: string): void {
  removePagedItem(queueKey, reportId);
  void refreshModerationLists();
}

export function useModerationQueue(reason: Schema<'ReportReason'> | undefined) {
  const queryKey = [...queueKey, { reason }];
  useRefetchOnFocus(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => listQueue({ reason, cursor }, signal),
  });
}

export function useOpenReportCount(): number | undefined {
  useRefetchOnFocus(countKey);
  return useQuery({
    queryKey: countKey,
    queryFn: async ({ signal }) => (await listQueue({ limit: 1 }, signal)).openReportCount,
  }).data;
}

export function useReportDetail(reportId: string) {
  return useQuery({
    queryKey: ['moderation', 'report', reportId],
    queryFn: ({ signal }) => getReportDetail(reportId, signal),
    // Another moderator can decide the report at any time, so each visit loads it again.
    gcTime: 0,
  });
}

export function useSuspensions() {
  return usePagedQuery({ queryKey: [...listsKey, 'suspensions'], fetchPage: listSuspensions });
}

export function useAuditLog() {
  return usePagedQuery({ queryKey: [...listsKey, 'actions'], fetchPage: listActions });
}
