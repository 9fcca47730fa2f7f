import { queryClient } from '../../../shared/api/queryClient';
import { purgeCache } from '../../../shared/offline/queryPersistence';

/** A block drops every cached response. An unblock only adds content, so a refetch is enough. */
export function applyBlockChange({ isBlocked }: { isBlocked: boolean }): void {
  void (isBlocked ? purgeCache() : queryClient.invalidateQueries());
}
