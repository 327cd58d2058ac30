import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { subscriptions } from '../../server/db/schema/subscription';
import { incrementUsage, subscriptionFeature } from '../../server/features/subscription';

const updateSubscriptions = (stack, user, values) =>
  stack.db.update(subscriptions).set(values).where(eq(subscriptions.userId, user.id));

export const getSubscription = async (user) => (await user.get('/subscription')).body;

/** Posts the receipt of a mock store's subscription, and returns the response body. */
export async function submitReceipt(user, storeSubscription) {
  return (await user.post('/subscription/receipt', await storeSubscription.createReceipt())).body;
}

export async function countMakeover(stack, user) {
  await incrementUsage(stack.db, user.id, new Date((await getSubscription(user)).periodStart), 'makeover');
}

/** Leaves the user's subscriptions as they would be `elapsedDays` after their period ended, with a check due. */
export async function endPeriod(stack, user, elapsedDays = 0) {
  const periodEnd = subDays(new Date(), elapsedDays);
  await updateSubscriptions(stack, user, { periodEnd, nextCheckAt: periodEnd });
}

/** Runs the hourly maintenance with the user's re-checks due. */
export async function runRecheck(stack, user) {
  await updateSubscriptions(stack, user, { nextCheckAt: new Date() });
  await subscriptionFeature.runMaintenance(stack.context);
}
