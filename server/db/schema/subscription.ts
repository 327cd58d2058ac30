import { PAID_PLANS, STORE_PROVIDERS, SUBSCRIPTION_STATUSES } from '@renolark/contract';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';

export const paidPlanEnum = pgEnum('paid_plan', PAID_PLANS);
export const subscriptionStatusEnum = pgEnum('subscription_status', SUBSCRIPTION_STATUSES);
export const storeProviderEnum = pgEnum('store_provider', STORE_PROVIDERS);

/** One row per store subscription. An ended one keeps its row, so that its receipt stays bound to the user. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    plan: paidPlanEnum().notNull(),
    nextPlan: paidPlanEnum(),
    status: subscriptionStatusEnum().notNull(),
    provider: storeProviderEnum().notNull(),
    providerRef: text().notNull(),
    paymentRef: text().notNull().default(''),
    replacedRef: text(),
    /** The key of the current usage counter. A plan change within a period leaves it unchanged. */
    periodStart: createTimestampColumn().notNull(),
    periodEnd: createTimestampColumn().notNull(),
    cancelAtPeriodEnd: boolean().notNull(),
    isTestPurchase: boolean().notNull().default(false),
    stateAt: createTimestampColumn().notNull(),
    /** When to read the state from the store again; null once it can no longer change. */
    nextCheckAt: createTimestampColumn(),
  },
  (table) => [
    unique('subscriptions_provider_ref_unique').on(table.provider, table.providerRef),
    index().on(table.userId),
    index().on(table.replacedRef),
    index().on(table.nextCheckAt),
  ],
);

export type StoredSubscription = typeof subscriptions.$inferSelect;

export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: createOwnerColumn(),
    periodStart: createTimestampColumn().notNull(),
    makeoversUsed: integer().notNull().default(0),
    analysesUsed: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.periodStart] })],
);

/** The usage of a paid Basic period whose account was deleted. It identifies no user. */
export const retainedUsage = pgTable('retained_usage', {
  paymentHash: text().primaryKey(),
  makeoversUsed: integer().notNull(),
  analysesUsed: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
