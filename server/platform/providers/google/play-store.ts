import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { ApiError } from '../../api-error';
import type { ProviderEndpoints } from '../endpoints';
import { sendProviderRequest } from '../provider-request';
import type { StoreClient, VerifiedPurchase } from '../store-client';
import { createAccessTokenSource, type ServiceAccount } from './access-token';
import { convertToPurchase, playSubscriptionSchema } from './play-store-payloads';

/** A token becomes a path segment, so it must hold no URL syntax. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

/** Play answers 400 for another app's token or a subscription in the wrong state, and 410 long after expiry. */
const NOT_FOUND_STATUSES = [400, 404, 410];

interface PlayStoreOptions extends ServiceAccount {
  packageName: string;
  allowsTestPurchases: boolean;
}

export function createPlayStoreClient(options: PlayStoreOptions, endpoints: ProviderEndpoints): StoreClient {
  const purchasesUrl = `${endpoints.playStoreUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  const getAccessToken = createAccessTokenSource(options, endpoints.googleTokenUrl);

  async function sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<unknown> {
    return sendProviderRequest(purchasesUrl + path, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      outageCode: 'store_unavailable',
      notFoundStatuses: NOT_FOUND_STATUSES,
    });
  }

  async function fetchPurchaseByToken(purchaseToken: string): Promise<VerifiedPurchase | null> {
    const requestedAt = new Date();
    const body = await sendRequest('GET', `/subscriptionsv2/tokens/${purchaseToken}`);
    if (!body) return null;
    const purchase = convertToPurchase(purchaseToken, playSubscriptionSchema.parse(body), requestedAt);
    return purchase?.isTestPurchase && !options.allowsTestPurchases ? null : purchase;
  }

  return {
    fetchPurchase: ({ providerRef }) => fetchPurchaseByToken(providerRef),
    async verifyReceipt(receipt) {
      const purchase = PURCHASE_TOKEN_PATTERN.test(receipt) && (await fetchPurchaseByToken(receipt));
      if (!purchase)
        throw new ApiError('invalid_receipt', 'receipt is not the purchase token of a paid plan');
      return purchase;
    },
    async acknowledgePurchase(purchaseToken, plan) {
      await sendRequest(
        'POST',
        `/subscriptions/${STORE_PRODUCT_IDS[plan]}/tokens/${purchaseToken}:acknowledge`,
        {},
      );
    },
    async cancelSubscription(purchaseToken) {
      await sendRequest('POST', `/subscriptionsv2/tokens/${purchaseToken}:cancel`, {
        cancellationContext: { cancellationType: 'DEVELOPER_REQUESTED_STOP_PAYMENTS' },
      });
    },
  };
}
