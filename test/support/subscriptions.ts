import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { subscriptions } from '../../server/db/schema/subscription';

/** Leaves the user's subscriptions as they would be `elapsedDays` after their period ended, with a check due. */
export async function endPeriod(stack, user, elapsedDays = 0) {
  const periodEnd = subDays(new Date(), elapsedDays);
  await stack.db
    .update(subscriptions)
    .set({ periodEnd, nextCheckAt: periodEnd })
    .where(eq(subscriptions.userId, user.id));
}
