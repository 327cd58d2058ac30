import type { User } from '@renolark/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database';

export async function findOrCreateUser(db: Queryable, email: string): Promise<User> {
  return getOnlyRow(
    await db
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id, email: users.email }),
  );
}

/**
 * Serialises one user's transactions, and returns false when the account is deleted.
 * It must be a statement of its own: under READ COMMITTED only later statements see the previous holder's writes.
 */
export async function lockUser(tx: Transaction, userId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return rows.length > 0;
}

export async function lockUserOrThrow(tx: Transaction, userId: string): Promise<void> {
  if (!(await lockUser(tx, userId))) throw new ApiError('unauthorized', 'account is deleted');
}
