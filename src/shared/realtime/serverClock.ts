let offsetMs = 0;

export function synchronizeServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** The server's `Date.now()`. Compare deadlines with it, since the device's clock may be wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Converts a time of the server's clock to the device's clock, which may be wrong. */
export function toDeviceTime(serverTime: string): number {
  return Date.parse(serverTime) - offsetMs;
}
