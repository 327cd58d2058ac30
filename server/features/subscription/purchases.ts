import type { StoreProvider } from '@renolark/contract';
import { lt } from 'drizzle-orm';
import { subscriptions } from '../../db/schema/subscription';
import type { Queryable } from '../../platform/database';
import type { VerifiedPurchase } from '../../platform/providers/receipt-verifier';

export async function savePurchase(
  db: Queryable,
  userId: string,
  provider: StoreProvider,
  purchase: VerifiedPurchase,
): Promise<void> {
  await db
    .insert(subscriptions)
    .values({ userId, provider, ...purchase })
    .onConflictDoUpdate({
      target: subscriptions.userId,
      set: { provider, ...purchase },
      setWhere: lt(subscriptions.stateAt, purchase.stateAt),
    });
}
