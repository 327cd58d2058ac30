import {
  BASIC_QUOTA,
  getAccessDenial,
  type AccessDenial,
  type AiFeature,
  type JobKind,
  type Subscription,
} from '@renolark/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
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
  nextPlan: null,
  makeoversUsed: 0,
  analysesUsed: 0,
};

const DENIAL_MESSAGES: Record<AccessDenial, string> = {
  plan_required: 'plan must be basic or pro',
  payment_failed: 'subscription status is past_due',
  quota_exceeded: `used and running jobs have reached the quota of ${BASIC_QUOTA} for this period`,
};

// A renewal fails at the end of a period, and both stores then retry the payment for at most 60 days.
const IS_EXPIRED = sql<boolean>`CASE ${subscriptions.status}
  WHEN 'expired' THEN true
  WHEN 'past_due' THEN ${subscriptions.periodEnd} + interval '60 days' <= now()
  ELSE ${subscriptions.periodEnd} <= now() END`;

const ACCESS_RANK = sql`CASE
  WHEN ${IS_EXPIRED} THEN 0
  WHEN ${subscriptions.status} = 'past_due' THEN 1
  WHEN ${subscriptions.plan} = 'basic' THEN 2
  ELSE 3 END`;

/** Returns the user's subscription that grants the most now. Expiry is derived on every read. */
export async function getSubscription(db: Queryable, userId: string): Promise<Subscription> {
  const [row] = await db
    .select({ stored: subscriptions, usage: usageCounters, isExpired: IS_EXPIRED })
    .from(subscriptions)
    .leftJoin(
      usageCounters,
      and(eq(usageCounters.userId, userId), eq(usageCounters.periodStart, subscriptions.periodStart)),
    )
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(ACCESS_RANK), desc(subscriptions.periodEnd))
    .limit(1);
  if (!row) return NO_SUBSCRIPTION;

  const { stored, usage, isExpired } = row;
  return {
    plan: isExpired ? 'none' : stored.plan,
    status: isExpired ? 'expired' : stored.status,
    provider: stored.provider,
    periodStart: stored.periodStart.toISOString(),
    periodEnd: stored.periodEnd.toISOString(),
    cancelAtPeriodEnd: stored.cancelAtPeriodEnd,
    nextPlan: isExpired ? null : stored.nextPlan,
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
