import type { VerifiedPurchase } from '../../platform/providers/store-client';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** The stores charge a renewal up to a day before the period ends. */
const EARLY_RENEWAL_MS = DAY_MS;
/** Longer than a payment retry (60 days) and than a pause on Google Play (3 months). */
const MAX_LAPSE_MS = 100 * DAY_MS;

/** Only a payment for a further period starts a new usage counter: a restore or a plan change does not. */
export function getQuotaPeriodStart(
  previous: VerifiedPurchase | undefined,
  purchase: VerifiedPurchase,
): Date {
  if (!previous) return purchase.periodStart;
  if (purchase.paymentRef === previous.paymentRef) return previous.periodStart;

  const overlapMs = previous.periodEnd.getTime() - purchase.periodStart.getTime();
  const isReplacement = purchase.providerRef !== previous.providerRef && overlapMs > 0;
  const isPlanChange = purchase.plan !== previous.plan && overlapMs > EARLY_RENEWAL_MS;
  return isReplacement || isPlanChange ? previous.periodStart : purchase.periodStart;
}

/**
 * A running period is checked daily and at its end. After the end the interval doubles from a minute,
 * up to an hour while a payment is due and up to a day otherwise.
 */
export function getNextCheckTime(
  { status, periodEnd }: Pick<VerifiedPurchase, 'status' | 'periodEnd'>,
  nowMs: number,
): Date | null {
  const lapseMs = nowMs - periodEnd.getTime();
  if (lapseMs < 0) return new Date(Math.min(nowMs + DAY_MS, periodEnd.getTime()));
  if (lapseMs > MAX_LAPSE_MS) return null;
  const maxIntervalMs = status === 'expired' ? DAY_MS : HOUR_MS;
  return new Date(nowMs + Math.min(Math.max(lapseMs, MINUTE_MS), maxIntervalMs));
}
