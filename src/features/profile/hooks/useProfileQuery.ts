import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { useAccountId } from '../../../shared/session/sessionStore';
import { getProfileKey } from '../services/profileCache';
import { getProfile } from '../services/profileApi';

/** A profile stays mounted under other screens, so it loads only while it has the focus. */
export function useProfileQuery(userId: string) {
  const isOwn = useAccountId() === userId;
  return useQuery({
    ...(isOwn ? persistedQuery : {}),
    queryKey: getProfileKey(userId),
    queryFn: ({ signal }) => getProfile(userId, signal),
    enabled: useIsFocused(),
  });
}
