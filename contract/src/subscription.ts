import { z } from 'zod';
import { timestampSchema } from './common';

export const PAID_PLANS = ['basic', 'pro'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLANS = ['none', ...PAID_PLANS] as const;
export type Plan = (typeof PLANS)[number];

export const SUBSCRIPTION_STATUSES = ['active', 'past_due', 'cancelled', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const STORE_PROVIDERS = ['app_store', 'play_store'] as const;
export type StoreProvider = (typeof STORE_PROVIDERS)[number];

/** The id of each plan's monthly subscription product, which is the same in both stores. */
export const STORE_PRODUCT_IDS: Record<PaidPlan, string> = {
  basic: 'renolark_basic_monthly',
  pro: 'renolark_pro_monthly',
};

export function findPlanByProductId(productId: string): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => STORE_PRODUCT_IDS[plan] === productId);
}

/** An account that never subscribed has plan `none`, status `expired` and no period. */
export const subscriptionSchema = z.object({
  plan: z.enum(PLANS),
  status: z.enum(SUBSCRIPTION_STATUSES),
  provider: z.enum(STORE_PROVIDERS).nullable(),
  periodStart: timestampSchema.nullable(),
  periodEnd: timestampSchema.nullable(),
  cancelAtPeriodEnd: z.boolean(),
  /** The plan that replaces `plan` at the next renewal, after a downgrade. */
  nextPlan: z.enum(PAID_PLANS).nullable(),
  makeoversUsed: z.int(),
  analysesUsed: z.int(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const storeReceiptSchema = z.object({
  provider: z.enum(STORE_PROVIDERS),
  receipt: z.string().min(1).max(20_000),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
