import { PAID_PLANS, STORE_PROVIDERS, SUBSCRIPTION_STATUSES } from '@renolark/contract';
import { boolean, integer, pgEnum, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';

export const paidPlanEnum = pgEnum('paid_plan', PAID_PLANS);
export const subscriptionStatusEnum = pgEnum('subscription_status', SUBSCRIPTION_STATUSES);
export const storeProviderEnum = pgEnum('store_provider', STORE_PROVIDERS);

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn().unique('subscriptions_user_id_unique'),
    plan: paidPlanEnum().notNull(),
    status: subscriptionStatusEnum().notNull(),
    provider: storeProviderEnum().notNull(),
    providerRef: text().notNull(),
    periodStart: createTimestampColumn().notNull(),
    periodEnd: createTimestampColumn().notNull(),
    cancelAtPeriodEnd: boolean().notNull(),
    stateAt: createTimestampColumn().notNull(),
  },
  (table) => [unique('subscriptions_provider_ref_unique').on(table.provider, table.providerRef)],
);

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
