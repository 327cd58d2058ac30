import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { retainedUsage, usageCounters, type StoredSubscription } from '../../db/schema/subscription';
import type { Queryable, Transaction } from '../../platform/database';
import { computeHmac } from '../../platform/hashing';

function hashPayment(secretKey: string, { provider, providerRef, paymentRef }: StoredSubscription): string {
  return computeHmac(secretKey, `${provider} ${providerRef} ${paymentRef}`);
}

/** Keeps a running Basic period's usage, so that deleting the account and restoring grants no new quota. */
export async function retainUsage(
  tx: Transaction,
  secretKey: string,
  subscription: StoredSubscription,
): Promise<void> {
  const { userId, plan, periodStart, periodEnd } = subscription;
  if (plan !== 'basic' || periodEnd <= new Date()) return;
  const [usage] = await tx
    .select({ makeoversUsed: usageCounters.makeoversUsed, analysesUsed: usageCounters.analysesUsed })
    .from(usageCounters)
    .where(
      and(
        eq(usageCounters.userId, userId),
        eq(usageCounters.periodStart, periodStart),
        or(gt(usageCounters.makeoversUsed, 0), gt(usageCounters.analysesUsed, 0)),
      ),
    );
  if (!usage) return;
  await tx
    .insert(retainedUsage)
    .values({ paymentHash: hashPayment(secretKey, subscription), expiresAt: periodEnd, ...usage })
    .onConflictDoUpdate({ target: retainedUsage.paymentHash, set: usage });
}

/** Moves any usage that was retained for the subscription's payment to its current owner. */
export async function claimRetainedUsage(
  tx: Transaction,
  secretKey: string,
  subscription: StoredSubscription,
): Promise<void> {
  const [usage] = await tx
    .delete(retainedUsage)
    .where(eq(retainedUsage.paymentHash, hashPayment(secretKey, subscription)))
    .returning({ makeoversUsed: retainedUsage.makeoversUsed, analysesUsed: retainedUsage.analysesUsed });
  if (!usage) return;
  const { userId, periodStart } = subscription;
  await tx
    .insert(usageCounters)
    .values({ userId, periodStart, ...usage })
    .onConflictDoNothing();
}

export async function deleteExpiredUsage(db: Queryable): Promise<void> {
  await db.delete(retainedUsage).where(lt(retainedUsage.expiresAt, sql`now()`));
}
