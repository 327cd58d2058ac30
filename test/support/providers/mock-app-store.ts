import { randomUUID } from 'node:crypto';
import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { addMonths } from 'date-fns';
import { jwtVerify } from 'jose';
import { createAppleSigner } from './apple-signer';
import { BUNDLE_ID, generateKeys, startMockServer } from './mock-server';

export const APPLE_STATUSES = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const APP_ID = 1234;
const ISSUER_ID = 'test-issuer';

/** A subscription whose `status`, `transaction` and `renewalInfo` a test can change. */
function createSubscription(signer, transactionFields) {
  const subscription = {
    transaction: { bundleId: BUNDLE_ID, environment: 'Production', originalTransactionId: randomUUID() },
    /** Records a payment for one month of `plan`, by default from the end of the current period. */
    recordPayment(plan, purchaseDate = subscription.transaction.expiresDate) {
      const productId = STORE_PRODUCT_IDS[plan];
      const expiresDate = addMonths(purchaseDate, 1).getTime();
      Object.assign(subscription.transaction, {
        transactionId: randomUUID(),
        productId,
        purchaseDate,
        expiresDate,
      });
      subscription.renewalInfo = { autoRenewStatus: 1, autoRenewProductId: productId };
      subscription.status = APPLE_STATUSES.active;
    },
    createReceipt: async () => ({
      provider: 'app_store',
      receipt: await signer.signPayload(subscription.transaction),
    }),
    signState: async () => ({
      status: subscription.status,
      signedTransactionInfo: await signer.signPayload(subscription.transaction),
      signedRenewalInfo: await signer.signPayload(subscription.renewalInfo),
    }),
    async createNotification(dataFields = {}) {
      const { bundleId, environment } = subscription.transaction;
      const data = {
        bundleId,
        environment,
        appAppleId: APP_ID,
        ...(await subscription.signState()),
        ...dataFields,
      };
      return { signedPayload: await signer.signPayload({ notificationUUID: randomUUID(), data }) };
    },
  };
  const { plan = 'basic', ...otherFields } = transactionFields;
  subscription.recordPayment(plan, Date.now());
  Object.assign(subscription.transaction, otherFields);
  return subscription;
}

/** Serves the App Store Server API's subscription statuses, for production and for the sandbox. */
export async function startMockAppStore() {
  const signer = await createAppleSigner();
  const apiKeys = generateKeys('ec');
  const subscriptionsById = new Map();

  const mock = await startMockServer((server) => {
    server.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
      const { payload } = await jwtVerify(headers.authorization.replace('Bearer ', ''), apiKeys.publicKey, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
      });
      const subscription = subscriptionsById.get(params.id);
      if (payload.bid !== BUNDLE_ID) return reply.status(401).send();
      if (subscription?.transaction.environment !== params.environment) return reply.status(404).send();
      const item = { originalTransactionId: params.id, ...(await subscription.signState()) };
      return { data: [{ lastTransactions: [item] }] };
    });
  });

  return Object.assign(mock, {
    environment: {
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: 'test-key',
      APP_STORE_PRIVATE_KEY: apiKeys.privatePem,
    },
    endpoints: {
      appleRootKeyHash: signer.rootKeyHash,
      appStoreUrl: `${mock.url}/Production`,
      appStoreSandboxUrl: `${mock.url}/Sandbox`,
    },
    buySubscription(user, transactionFields = {}) {
      const subscription = createSubscription(signer, { appAccountToken: user?.id, ...transactionFields });
      subscriptionsById.set(subscription.transaction.originalTransactionId, subscription);
      return subscription;
    },
  });
}
