import { findPlanByProductId, idSchema, type SubscriptionStatus } from '@renolark/contract';
import { z } from 'zod';
import type { VerifiedPurchase } from '../store-client';

const APPLE_STATUSES = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;
type AppleStatus = (typeof APPLE_STATUSES)[keyof typeof APPLE_STATUSES];

const STATUS_BY_APPLE_STATUS: Record<AppleStatus, SubscriptionStatus> = {
  [APPLE_STATUSES.active]: 'active',
  [APPLE_STATUSES.expired]: 'expired',
  [APPLE_STATUSES.billingRetry]: 'past_due',
  [APPLE_STATUSES.gracePeriod]: 'active',
  [APPLE_STATUSES.revoked]: 'expired',
};

const appScopeSchema = z.object({ bundleId: z.string(), environment: z.string().optional() });
export type AppScope = z.infer<typeof appScopeSchema>;

export const transactionSchema = appScopeSchema.extend({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  /** Identifies the payment. `transactionId` can also change when a purchase is restored. */
  webOrderLineItemId: z.string().optional(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: idSchema.toLowerCase().optional().catch(undefined),
});

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string(),
  gracePeriodExpiresDate: z.number().optional(),
  signedDate: z.number(),
});

export const notificationSchema = z.object({
  /** Absent from notifications that summarise a bulk operation. */
  data: appScopeSchema
    .extend({ appAppleId: z.number().optional(), signedTransactionInfo: z.string().optional() })
    .optional(),
});

const statusItemSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(APPLE_STATUSES),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusItemSchema) })),
});

/** Returns null for a product that is not one of our plans. */
export function convertToPurchase(
  appleStatus: AppleStatus,
  transaction: z.infer<typeof transactionSchema>,
  renewalInfo: z.infer<typeof renewalInfoSchema>,
): VerifiedPurchase | null {
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) return null;
  const willRenew = renewalInfo.autoRenewStatus === 1;
  const renewalPlan = findPlanByProductId(renewalInfo.autoRenewProductId) ?? plan;
  const graceEndMs =
    appleStatus === APPLE_STATUSES.gracePeriod ? renewalInfo.gracePeriodExpiresDate : undefined;
  return {
    providerRef: transaction.originalTransactionId,
    paymentRef: transaction.webOrderLineItemId ?? transaction.transactionId,
    plan,
    nextPlan: willRenew && renewalPlan !== plan ? renewalPlan : null,
    status: STATUS_BY_APPLE_STATUS[appleStatus],
    periodStart: new Date(transaction.purchaseDate),
    periodEnd: new Date(transaction.revocationDate ?? graceEndMs ?? transaction.expiresDate),
    cancelAtPeriodEnd: !willRenew,
    isTestPurchase: transaction.environment === 'Sandbox',
    stateAt: new Date(Math.max(transaction.signedDate, renewalInfo.signedDate)),
    buyerId: transaction.appAccountToken,
  };
}
