import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountId } from '../../../shared/session/sessionStore';
import { recordVisit } from '../services/profileApi';

/** Records one visit to another user's profile. A failure is of no concern to the visitor. */
export function useVisitRecording(userId: string): void {
  const isOwn = useAccountId() === userId;
  useEffect(() => {
    if (!isOwn) {
      recordVisit(userId).catch(noop);
    }
  }, [isOwn, userId]);
}
