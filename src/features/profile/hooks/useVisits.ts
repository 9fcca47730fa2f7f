import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../../shared/api/queryClient';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { invalidateOwnProfile } from '../services/profileCache';
import { listVisits, markVisitsSeen } from '../services/profileApi';

const visitsKey = ['visits'];

/** Lists the user's visitors and marks them seen. Rows show as new until the next load. */
export function useVisits() {
  const query = usePagedQuery({ queryKey: visitsKey, fetchPage: listVisits });
  const latestNewVisitTime = query.data?.find((visit) => visit.isNew)?.lastVisitedAt;

  useEffect(() => {
    if (latestNewVisitTime) {
      markVisitsSeen(latestNewVisitTime).then(invalidateOwnProfile, noop);
      void queryClient.invalidateQueries({ queryKey: visitsKey, refetchType: 'none' });
    }
  }, [latestNewVisitTime]);

  return query;
}
