const initialDelayMs = 1_000;

/** Doubles with each failure up to `maxDelayMs`, less a random share of up to half. */
export function getBackoffDelay(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
