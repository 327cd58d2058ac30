import { ApiError } from '../../server/platform/api-error';
import type { Providers } from '../../server/platform/providers';
import type { ReceiptVerifier } from '../../server/platform/providers/receipt-verifier';
import { devPurchaseSchema } from '../shared/receipt';

const devReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    try {
      return devPurchaseSchema.parse(JSON.parse(receipt));
    } catch {
      throw new ApiError('invalid_receipt', 'receipt is not a dev receipt');
    }
  },
};

export const devProviders: Providers = { receiptVerifiers: { app_store: devReceiptVerifier } };
