import { findPlanByProductId, idSchema, type SubscriptionStatus } from '@renolark/contract';
import { z } from 'zod';
import type { VerifiedPurchase } from '../store-client';

/** The pending states are absent, because nothing has been paid in them. */
const STATUS_BY_PLAY_STATE: Partial<Record<string, SubscriptionStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_ON_HOLD: 'past_due',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

export const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: idSchema }).optional().catch(undefined),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
      deferredItemReplacement: z.object({ productId: z.string() }).optional(),
    }),
  ),
});

/** Returns null for a subscription that is unpaid or not to one of our plans. */
export function convertToPurchase(
  purchaseToken: string,
  subscription: z.infer<typeof playSubscriptionSchema>,
  requestedAt: Date,
): VerifiedPurchase | null {
  // A deferred plan change lists both products. The one in force expires last; the other may have no expiry yet.
  const [item] = subscription.lineItems.toSorted(
    (first, second) => (second.expiryTime?.getTime() ?? 0) - (first.expiryTime?.getTime() ?? 0),
  );
  const plan = item && findPlanByProductId(item.productId);
  const status = STATUS_BY_PLAY_STATE[subscription.subscriptionState];
  if (!item?.expiryTime || !plan || !status) return null;
  return {
    providerRef: purchaseToken,
    paymentRef: item.latestSuccessfulOrderId ?? purchaseToken,
    plan,
    nextPlan: findPlanByProductId(item.deferredItemReplacement?.productId ?? '') ?? null,
    status,
    // Play reports only the start of the first period, so a period starts when its payment is first seen.
    periodStart: requestedAt,
    periodEnd: item.expiryTime,
    cancelAtPeriodEnd: subscription.subscriptionState === 'SUBSCRIPTION_STATE_CANCELED',
    isTestPurchase: subscription.testPurchase !== undefined,
    stateAt: requestedAt,
    buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedRef: subscription.linkedPurchaseToken,
    needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
