import { formatCountdown } from '../../../shared/format/time';
import { useSecondsUntil } from '../../../shared/hooks/useSecondsUntil';
import { getServerTime } from '../../../shared/realtime/serverClock';

/** Converts a time of the server's clock to the device's clock, which may be wrong. */
export function toDeviceTime(serverTime: string): number {
  return Date.parse(serverTime) - (getServerTime() - Date.now());
}

/** Counts down to a deadline of the server, as text such as "0:42". */
export function useServerCountdown(deadline: string): string {
  return formatCountdown(useSecondsUntil(toDeviceTime(deadline)));
}
