import type { StoreProvider } from '@renolark/contract';
import { and, eq, sql } from 'drizzle-orm';
import { subscriptions, type StoredSubscription } from '../../db/schema/subscription';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getOnlyRow, type Transaction } from '../../platform/database';
import type { VerifiedPurchase } from '../../platform/providers/store-client';
import { lockUser } from '../auth';
import { getNextCheckTime, getQuotaPeriodStart } from './periods';
import { claimRetainedUsage, retainUsage } from './retained-usage';
import { enqueueStoreTask } from './store-tasks';

async function findSubscription(
  tx: Transaction,
  provider: StoreProvider,
  column: 'providerRef' | 'replacedRef',
  ref: string | null | undefined,
): Promise<StoredSubscription | undefined> {
  if (!ref) return undefined;
  const [subscription] = await tx
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.provider, provider), eq(subscriptions[column], ref)));
  return subscription;
}

/** Locks and returns the first of `userIds` whose account exists. */
async function lockFirstUser(tx: Transaction, userIds: (string | undefined)[]): Promise<string | undefined> {
  for (const userId of userIds) {
    if (userId && (await lockUser(tx, userId))) return userId;
  }
  return undefined;
}

/**
 * Stores a subscription's state for its owner. `submitterId` is the user who sent the receipt, and is
 * undefined for a notification or a re-check.
 *
 * A known payment stays with its account. A new payment goes to its buyer, because Apple reuses `providerRef`
 * when one Apple Account subscribes again under another user. The submitter gets only what nobody else owns.
 */
export async function savePurchase(
  { db, settings }: ServerContext,
  provider: StoreProvider,
  purchase: VerifiedPurchase,
  submitterId?: string,
): Promise<void> {
  const { buyerId, needsAcknowledgement, ...state } = purchase;
  await db.transaction(async (tx) => {
    await tx.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${state.providerRef}))`,
    );
    const stored = await findSubscription(tx, provider, 'providerRef', state.providerRef);
    const replaced = await findSubscription(tx, provider, 'providerRef', state.replacedRef);

    const newBuyerId = stored?.paymentRef === state.paymentRef ? undefined : buyerId;
    const userId = await lockFirstUser(tx, [newBuyerId, (stored ?? replaced)?.userId, submitterId]);
    if (!userId) return;
    if (submitterId && submitterId !== userId) {
      throw new ApiError('receipt_in_use', 'receipt belongs to another account');
    }
    const successor = await findSubscription(tx, provider, 'replacedRef', state.providerRef);
    if (successor || (stored && stored.stateAt >= state.stateAt)) return;

    const values = {
      ...state,
      userId,
      periodStart: getQuotaPeriodStart(stored ?? replaced, state),
      nextCheckAt: getNextCheckTime(state, Date.now()),
    };
    const saved = getOnlyRow(
      await tx
        .insert(subscriptions)
        .values({ provider, ...values })
        .onConflictDoUpdate({ target: [subscriptions.provider, subscriptions.providerRef], set: values })
        .returning(),
    );
    if (replaced) {
      await tx
        .update(subscriptions)
        .set({ status: 'expired', nextCheckAt: null })
        .where(eq(subscriptions.id, replaced.id));
    }
    await claimRetainedUsage(tx, settings.SECRET_KEY, saved);
    if (needsAcknowledgement) await enqueueStoreTask(tx, 'acknowledge_purchase', saved);
  });
}

/**
 * Frees a deleted account's subscriptions for a restore by another account, and cancels those on Google Play.
 * Apple lets no server cancel one. The caller must hold the user lock.
 */
export async function releaseSubscriptions(
  tx: Transaction,
  secretKey: string,
  userId: string,
): Promise<void> {
  const released = await tx.delete(subscriptions).where(eq(subscriptions.userId, userId)).returning();
  for (const subscription of released) {
    await retainUsage(tx, secretKey, subscription);
    if (subscription.provider === 'play_store')
      await enqueueStoreTask(tx, 'cancel_subscription', subscription);
  }
}
