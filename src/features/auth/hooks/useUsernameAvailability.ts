import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { getUsernameAvailability } from '../services/authApi';
import { usernameSchema } from '../username';

export type UsernameStatus = 'unknown' | 'checking' | 'available' | 'taken';

/** Checks the normalized form of `input` once the user pauses. Invalid input is not sent. */
export function useUsernameAvailability(input: string): {
  username: string;
  status: UsernameStatus;
} {
  const username = usernameSchema.safeParse(input).data ?? '';
  const isSettled = useDebouncedValue(username) === username;
  const { data, isError } = useQuery({
    queryKey: ['usernameAvailability', username],
    queryFn:
      username && isSettled ? ({ signal }) => getUsernameAvailability(username, signal) : skipToken,
    gcTime: 0,
  });

  if (data) {
    return { username, status: data.isAvailable ? 'available' : 'taken' };
  }
  return { username, status: username && !isError ? 'checking' : 'unknown' };
}
