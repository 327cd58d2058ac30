import { POLL_INTERVAL_SECONDS } from '@renolark/contract';

/** Reads `Prefer: wait=<seconds>` (RFC 7240), capped at the poll interval. */
export function parseWaitMs(preferHeader: unknown): number {
  const waitSeconds = Number(/\bwait=(\d+)/i.exec(String(preferHeader))?.[1] ?? 0);
  return Math.min(waitSeconds, POLL_INTERVAL_SECONDS) * 1000;
}

/** Reads `Prefer: respond-async` (RFC 7240). */
export function prefersAsyncResponse(preferHeader: unknown): boolean {
  return /\brespond-async\b/i.test(String(preferHeader));
}
