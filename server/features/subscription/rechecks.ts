import { and, eq, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { subscriptions, type StoredSubscription } from '../../db/schema/subscription';
import type { ServerContext } from '../../platform/context';
import { getNextCheckTime } from './periods';
import { savePurchase } from './purchases';

const MAX_CONCURRENT_CHECKS = 4;

async function recheckSubscription(context: ServerContext, subscription: StoredSubscription): Promise<void> {
  const { id, provider } = subscription;
  // Rescheduled first, so that a store outage does not slow down each of the user's requests.
  await context.db
    .update(subscriptions)
    .set({ nextCheckAt: getNextCheckTime(subscription, Date.now()) })
    .where(and(eq(subscriptions.id, id), eq(subscriptions.stateAt, subscription.stateAt)));
  try {
    const purchase = await context.providers.storeClients[provider]?.fetchPurchase?.(subscription);
    if (purchase) await savePurchase(context, provider, purchase);
  } catch (err) {
    context.logger.warn({ err, subscriptionId: id }, 'subscription re-check failed');
  }
}

/** Reads from the stores the state of each subscription whose check is due: one user's, or everyone's. */
export async function recheckDueSubscriptions(context: ServerContext, userId?: string): Promise<void> {
  const dueSubscriptions = await context.db
    .select()
    .from(subscriptions)
    .where(
      and(lte(subscriptions.nextCheckAt, new Date()), userId ? eq(subscriptions.userId, userId) : undefined),
    );
  const limitConcurrency = pLimit(MAX_CONCURRENT_CHECKS);
  await Promise.all(
    dueSubscriptions.map((subscription) => limitConcurrency(recheckSubscription, context, subscription)),
  );
}
