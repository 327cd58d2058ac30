import { storeReceiptSchema, subscriptionSchema } from '@renolark/contract';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Api } from '../../platform/feature';
import type { RateLimit } from '../../platform/rate-limiter';
import { getSubscription } from './access';
import { savePurchase } from './purchases';
import { recheckDueSubscriptions } from './rechecks';

/** Each receipt costs a call against the store's API quota. */
const RECEIPTS_PER_USER: RateLimit = { name: 'receipts_per_user', maxPerHour: 120 };

export function registerSubscriptionRoutes(api: Api, context: ServerContext): void {
  const { db, providers, rateLimiter } = context;
  const response = { 200: subscriptionSchema };

  api.get('/subscription', { schema: { response } }, async ({ userId }) => {
    const subscription = await getSubscription(db, userId);
    if (subscription.status === 'active' || !subscription.provider) return subscription;
    // A user whose plan has just renewed must not stay locked until the hourly re-check.
    await recheckDueSubscriptions(context, userId);
    return getSubscription(db, userId);
  });

  api.post(
    '/subscription/receipt',
    { schema: { body: storeReceiptSchema, response } },
    async ({ userId, body }) => {
      const storeClient = providers.storeClients[body.provider];
      if (!storeClient) throw new ApiError('invalid_receipt', `provider ${body.provider} is not configured`);
      await rateLimiter.consume(RECEIPTS_PER_USER, userId);
      await savePurchase(context, body.provider, await storeClient.verifyReceipt(body.receipt), userId);
      return getSubscription(db, userId);
    },
  );

  api.post(
    '/subscription/app-store-notifications',
    {
      config: { isPublic: true },
      schema: { body: z.object({ signedPayload: z.string().max(100_000) }), response: { 200: z.object({}) } },
    },
    async ({ body }) => {
      const storeClient = providers.storeClients.app_store;
      if (!storeClient?.verifyNotification) {
        throw new ApiError('invalid_receipt', 'provider app_store is not configured');
      }
      const purchase = await storeClient.verifyNotification(body.signedPayload);
      if (purchase) await savePurchase(context, 'app_store', purchase);
      return {};
    },
  );
}
