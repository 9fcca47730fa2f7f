import { formatCountdown } from '../../../shared/format/time';
import { useSecondsUntil } from '../../../shared/hooks/useSecondsUntil';
import { toDeviceTime } from '../../../shared/realtime/serverClock';

/** Counts down to a deadline of the server, as text such as "0:42". */
export function useServerCountdown(deadline: string): string {
  return formatCountdown(useSecondsUntil(toDeviceTime(deadline)));
}
