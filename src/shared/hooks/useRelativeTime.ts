import { formatRelativeTime } from '../format/time';
import { useNow } from './useNow';

const updateIntervalMs = 60_000;

/** `formatRelativeTime`, kept current for a row that stays on screen. */
export function useRelativeTime(date: string, options?: { isShort: boolean }): string {
  return formatRelativeTime(date, { ...options, now: useNow(updateIntervalMs) });
}
