import { ApiError } from '../../server/platform/api-error';
import type { Providers } from '../../server/platform/providers';
import type { IdentityClient } from '../../server/platform/providers/identity-client';
import type { StoreClient } from '../../server/platform/providers/store-client';
import { devIdentitySchema } from '../shared/identity-token';
import { devPurchaseSchema, getDevPaymentRef } from '../shared/receipt';

const devStoreClient: StoreClient = {
  async verifyReceipt(receipt) {
    try {
      const purchase = devPurchaseSchema.parse(JSON.parse(receipt));
      return { ...purchase, paymentRef: getDevPaymentRef(purchase.periodEnd), isTestPurchase: true };
    } catch {
      throw new ApiError('invalid_receipt', 'receipt is not a dev receipt');
    }
  },
};

const devIdentityClient: IdentityClient = {
  async verifyIdentityToken(identityToken) {
    try {
      return devIdentitySchema.parse(JSON.parse(identityToken));
    } catch {
      throw new ApiError('invalid_identity_token', 'identityToken is not a dev identity token');
    }
  },
};

export const devProviders: Providers = {
  storeClients: { app_store: devStoreClient },
  identityClients: { apple: devIdentityClient, google: devIdentityClient },
};
