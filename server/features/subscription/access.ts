import {
  BASIC_QUOTA,
  getAccessDenial,
  type AccessDenial,
  type AiFeature,
  type JobKind,
  type Subscription,
} from '@renolark/contract';
import { and, eq, sql } from 'drizzle-orm';
import { subscriptions, usageCounters } from '../../db/schema/subscription';
import { ApiError } from '../../platform/api-error';
import type { Queryable } from '../../platform/database';

const NO_SUBSCRIPTION: Subscription = {
  plan: 'none',
  status: 'expired',
  provider: null,
  periodStart: null,
  periodEnd: null,
  cancelAtPeriodEnd: false,
  makeoversUsed: 0,
  analysesUsed: 0,
};

const DENIAL_MESSAGES: Record<AccessDenial, string> = {
  plan_required: 'plan must be basic or pro',
  payment_failed: 'subscription status is past_due',
  quota_exceeded: `used and running jobs have reached the quota of ${BASIC_QUOTA} for this period`,
};

/** Returns the subscription as it applies now: expiry is derived from `periodEnd` on every read. */
export async function getSubscription(db: Queryable, userId: string): Promise<Subscription> {
  const [row] = await db
    .select({
      stored: subscriptions,
      usage: usageCounters,
      hasPeriodEnded: sql<boolean>`${subscriptions.periodEnd} <= now()`,
    })
    .from(subscriptions)
    .leftJoin(
      usageCounters,
      and(eq(usageCounters.userId, userId), eq(usageCounters.periodStart, subscriptions.periodStart)),
    )
    .where(eq(subscriptions.userId, userId));
  if (!row) return NO_SUBSCRIPTION;

  const { stored, usage, hasPeriodEnded } = row;
  // A renewal fails at the end of a period, so past_due outlasts periodEnd until the store resolves it.
  const isExpired = stored.status === 'expired' || (hasPeriodEnded && stored.status !== 'past_due');
  return {
    plan: isExpired ? 'none' : stored.plan,
    status: isExpired ? 'expired' : stored.status,
    provider: stored.provider,
    periodStart: stored.periodStart.toISOString(),
    periodEnd: stored.periodEnd.toISOString(),
    cancelAtPeriodEnd: stored.cancelAtPeriodEnd,
    makeoversUsed: usage?.makeoversUsed ?? 0,
    analysesUsed: usage?.analysesUsed ?? 0,
  };
}

export function assertAccess(subscription: Subscription, feature: AiFeature, openJobCount = 0): void {
  const denial = getAccessDenial(subscription, feature, openJobCount);
  if (denial) throw new ApiError(denial, DENIAL_MESSAGES[denial]);
}

export async function incrementUsage(
  db: Queryable,
  userId: string,
  periodStart: Date,
  kind: JobKind,
): Promise<void> {
  const column = kind === 'makeover' ? 'makeoversUsed' : 'analysesUsed';
  await db
    .insert(usageCounters)
    .values({ userId, periodStart, [column]: 1 })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.periodStart],
      set: { [column]: sql`${usageCounters[column]} + 1` },
    });
}
