import { emailSchema, PLANS, SUBSCRIPTION_STATUSES, type Session } from '@renolark/contract';
import { addMonths, subMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { subscriptions, usageCounters } from '../../server/db/schema/subscription';
import { createSession, findOrCreateUser } from '../../server/features/auth';
import type { Database } from '../../server/platform/database';
import { getDevPaymentRef, getDevProviderRef } from '../shared/receipt';

const accountStateSchema = z.object({
  email: emailSchema,
  plan: z.enum(PLANS),
  status: z.enum(SUBSCRIPTION_STATUSES).default('active'),
  makeoversUsed: z.int().min(0).default(0),
  analysesUsed: z.int().min(0).default(0),
  periodEnd: z.coerce.date().default(() => addMonths(new Date(), 1)),
});

export type AccountState = z.input<typeof accountStateSchema>;

/** Creates the account if needed, overwrites its subscription and usage, and signs it in. */
export function setAccountState(db: Database, state: AccountState): Promise<Session> {
  const { email, plan, status, periodEnd, makeoversUsed, analysesUsed } = accountStateSchema.parse(state);
  return db.transaction(async (tx) => {
    const user = await findOrCreateUser(tx, email);
    const userId = user.id;
    await tx.delete(subscriptions).where(eq(subscriptions.userId, userId));
    await tx.delete(usageCounters).where(eq(usageCounters.userId, userId));
    if (plan !== 'none') {
      const periodStart = subMonths(periodEnd, 1);
      await tx.insert(subscriptions).values({
        userId,
        plan,
        status,
        periodStart,
        periodEnd,
        provider: 'app_store',
        providerRef: getDevProviderRef(userId),
        paymentRef: getDevPaymentRef(periodEnd),
        isTestPurchase: true,
        cancelAtPeriodEnd: status === 'cancelled',
        stateAt: new Date(),
      });
      await tx.insert(usageCounters).values({ userId, periodStart, makeoversUsed, analysesUsed });
    }
    return createSession(tx, user);
  });
}
