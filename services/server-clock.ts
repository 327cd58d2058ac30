/** The device's time, corrected by the server's clock as of the latest response. */
export class ServerClock {
  /** Null until the first response, or until a stored offset is assigned. */
  offsetMs: number | null = null;

  constructor(private readonly getDeviceTimeMs: () => number) {}

  recordServerTime(serverTimeMs: number): void {
    this.offsetMs = serverTimeMs - this.getDeviceTimeMs();
  }

  getTimeMs(): number {
    return this.getDeviceTimeMs() + (this.offsetMs ?? 0);
  }
}

export const serverClock = new ServerClock(() => Date.now());

export const recordServerTime = (serverTimeMs: number): void => serverClock.recordServerTime(serverTimeMs);
export const getServerTimeMs = (): number => serverClock.getTimeMs();
