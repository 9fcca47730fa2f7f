import { queryClient } from '../../../shared/api/queryClient';
import { useSessionStore } from '../../../shared/session/sessionStore';

export function getProfileKey(userId: string) {
  return ['profile', userId];
}

export function invalidateOwnProfile(): void {
  const { account } = useSessionStore.getState();
  if (account) {
    void queryClient.invalidateQueries({ queryKey: getProfileKey(account.id) });
  }
}
