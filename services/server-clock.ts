let offsetMs = 0;

export function recordServerTime(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

/** The device's time, corrected by the server's clock as of the latest response. */
export function getServerTimeMs(): number {
  return Date.now() + offsetMs;
}
