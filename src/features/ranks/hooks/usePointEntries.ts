import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { listPointEntries } from '../services/ranksApi';

export const pointEntriesKey = ['pointEntries'];

export function usePointEntries() {
  return usePagedQuery({ queryKey: pointEntriesKey, fetchPage: listPointEntries });
}
