import { accountSchema, type Account } from '@renolark/contract';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import { listIdentities } from '../identity';
import { deleteAccount } from './deletion';

async function getAccount(db: Database, userId: string): Promise<Account> {
  const [user] = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw new ApiError('unauthorized', 'account is deleted');
  return { ...user, identities: await listIdentities(db, userId) };
}

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  api.get('/account', { schema: { response: { 200: accountSchema } } }, ({ userId }) =>
    getAccount(context.db, userId),
  );

  api.delete('/account', { schema: { response: NO_CONTENT_RESPONSE } }, async ({ userId }, reply) => {
    await deleteAccount(context, userId);
    reply.status(204);
  });
}
