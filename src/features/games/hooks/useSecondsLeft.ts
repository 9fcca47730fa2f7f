import { useSecondsUntil } from '../../../shared/hooks/useSecondsUntil';
import { toDeviceTime } from '../../../shared/realtime/serverClock';

/** Counts down to a deadline of the server's clock. */
export function useSecondsLeft(deadline: string | undefined): number {
  return useSecondsUntil(deadline ? toDeviceTime(deadline) : undefined);
}
