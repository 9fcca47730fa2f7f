import { useSyncExternalStore } from 'react';
import type { DateInput } from '../format/time';

const pollIntervalMs = 250;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, pollIntervalMs);
  return () => clearInterval(timer);
}

function getSecondsUntil(deadline: DateInput): number {
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - Date.now()) / 1000));
}

/** Counts down to `deadline` in whole seconds. Returns 0 after it, and without one. */
export function useSecondsUntil(deadline: DateInput | undefined): number {
  return useSyncExternalStore(subscribeToClock, () => getSecondsUntil(deadline ?? 0));
}
