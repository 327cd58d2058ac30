import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import type { z } from 'zod';
import { ApiError } from '../../api-error';
import type { ProviderEndpoints } from '../endpoints';
import { sendProviderRequest } from '../provider-request';
import type { PurchaseRef, StoreClient, VerifiedPurchase } from '../store-client';
import {
  convertToPurchase,
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  transactionSchema,
  type AppScope,
} from './app-store-payloads';
import { verifySignedData } from './signed-data';

interface AppStoreOptions {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  allowsTestPurchases: boolean;
}

/**
 * A signed transaction still verifies after a refund, and a notification can concern an earlier period.
 * Both therefore only identify the subscription, whose state is then read from the App Store Server API.
 */
export function createAppStoreClient(options: AppStoreOptions, endpoints: ProviderEndpoints): StoreClient {
  const allowedEnvironments = options.allowsTestPurchases ? ['Production', 'Sandbox'] : ['Production'];

  function verifyJws<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    return verifySignedData(jws, endpoints.appleRootKeyHash, schema);
  }

  function assertAppScope({ bundleId, environment = '' }: AppScope): void {
    if (bundleId !== options.bundleId) {
      throw new ApiError('invalid_receipt', `bundleId must be ${options.bundleId}`);
    }
    if (!allowedEnvironments.includes(environment)) {
      throw new ApiError('invalid_receipt', `environment must be ${allowedEnvironments.join(' or ')}`);
    }
  }

  function signApiToken(): Promise<string> {
    return new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
  }

  async function fetchPurchase({
    providerRef,
    isTestPurchase,
  }: PurchaseRef): Promise<VerifiedPurchase | null> {
    const baseUrl = isTestPurchase ? endpoints.appStoreSandboxUrl : endpoints.appStoreUrl;
    const body = await sendProviderRequest(
      `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(providerRef)}`,
      {
        headers: { authorization: `Bearer ${await signApiToken()}` },
        outageCode: 'store_unavailable',
        notFoundStatuses: [404],
      },
    );
    if (!body) return null;
    const item = statusResponseSchema
      .parse(body)
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === providerRef);
    if (!item) return null;
    const [transaction, renewalInfo] = await Promise.all([
      verifyJws(item.signedTransactionInfo, transactionSchema),
      verifyJws(item.signedRenewalInfo, renewalInfoSchema),
    ]);
    assertAppScope(transaction);
    return convertToPurchase(item.status, transaction, renewalInfo);
  }

  async function fetchPurchaseOfTransaction(signedTransaction: string): Promise<VerifiedPurchase | null> {
    const transaction = await verifyJws(signedTransaction, transactionSchema);
    assertAppScope(transaction);
    return fetchPurchase({
      providerRef: transaction.originalTransactionId,
      isTestPurchase: transaction.environment === 'Sandbox',
    });
  }

  return {
    fetchPurchase,
    async verifyReceipt(receipt) {
      const purchase = await fetchPurchaseOfTransaction(receipt);
      if (!purchase) throw new ApiError('invalid_receipt', 'transaction is not a subscription to a plan');
      return purchase;
    },
    async verifyNotification(signedPayload) {
      const { data } = await verifyJws(signedPayload, notificationSchema);
      if (!data) return null;
      assertAppScope(data);
      // The sandbox sends no appAppleId.
      if (data.environment === 'Production' && data.appAppleId !== options.appId) {
        throw new ApiError('invalid_receipt', `appAppleId must be ${options.appId}`);
      }
      return data.signedTransactionInfo ? fetchPurchaseOfTransaction(data.signedTransactionInfo) : null;
    },
  };
}
