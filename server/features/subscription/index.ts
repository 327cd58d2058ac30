import { storeReceiptSchema, subscriptionSchema } from '@renolark/contract';
import { ApiError } from '../../platform/api-error';
import type { Feature } from '../../platform/feature';
import { getSubscription } from './access';
import { savePurchase } from './purchases';

export { assertAccess, getSubscription, incrementUsage } from './access';

export const subscriptionFeature: Feature = {
  registerRoutes(api, { db, providers }) {
    const response = { 200: subscriptionSchema };

    api.get('/subscription', { schema: { response } }, ({ userId }) => getSubscription(db, userId));

    api.post(
      '/subscription/receipt',
      { schema: { body: storeReceiptSchema, response } },
      async ({ userId, body }) => {
        const verifier = providers.receiptVerifiers[body.provider];
        if (!verifier) throw new ApiError('invalid_receipt', `provider ${body.provider} is not configured`);
        await savePurchase(db, userId, body.provider, await verifier.verifyReceipt(body.receipt));
        return getSubscription(db, userId);
      },
    );
  },
};
