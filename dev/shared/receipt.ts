import { PAID_PLANS, SUBSCRIPTION_STATUSES } from '@renolark/contract';
import { z } from 'zod';

/** A dev receipt is this object as unsigned JSON. */
export const devPurchaseSchema = z.object({
  providerRef: z.string(),
  plan: z.enum(PAID_PLANS),
  nextPlan: z.enum(PAID_PLANS).nullable().default(null),
  status: z.enum(SUBSCRIPTION_STATUSES),
  periodStart: z.coerce.date(),
  periodEnd: z.coerce.date(),
  cancelAtPeriodEnd: z.boolean(),
  stateAt: z.coerce.date().default(() => new Date()),
});

export type DevPurchase = z.infer<typeof devPurchaseSchema>;

/** The dev store has one subscription per user. */
export const getDevProviderRef = (userId: string): string => `dev-${userId}`;

/** In the dev store only a payment moves `periodEnd`, which therefore identifies it. */
export const getDevPaymentRef = (periodEnd: Date): string => periodEnd.toISOString();
