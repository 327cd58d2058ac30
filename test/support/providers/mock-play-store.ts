import { randomUUID } from 'node:crypto';
import { STORE_PRODUCT_IDS } from '@renolark/contract';
import { addMonths } from 'date-fns';
import { jwtVerify } from 'jose';
import { BUNDLE_ID, generateKeys, startMockServer } from './mock-server';

const CLIENT_EMAIL = 'billing@renolark.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;

/** Serves Google's token endpoint and the Play subscription API. */
export async function startMockPlayStore() {
  const serviceAccountKeys = generateKeys('rsa');
  const accessToken = randomUUID();
  const subscriptionsByToken = new Map();

  const mock = await startMockServer((server) => {
    server.post('/token', async ({ body }, reply) => {
      const { payload } = await jwtVerify(body.assertion, serviceAccountKeys.publicKey, {
        issuer: CLIENT_EMAIL,
        audience: mock.endpoints.googleTokenUrl,
      });
      const isValid =
        body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return isValid ? { access_token: accessToken, expires_in: 3600 } : reply.status(400).send();
    });

    function addSubscriptionRoute(method, path, handler) {
      server[method](PURCHASES_PATH + path, ({ headers, params, body }, reply) => {
        const subscription = subscriptionsByToken.get(params.token);
        if (headers.authorization !== `Bearer ${accessToken}`) reply.status(401).send();
        else if (!subscription) reply.status(404).send();
        else reply.send(handler(subscription, { params, body }));
      });
    }
    addSubscriptionRoute('get', '/subscriptionsv2/tokens/:token', (subscription) => subscription.resource);
    addSubscriptionRoute(
      'post',
      '/subscriptions/:productId/tokens/:token([\\w-]+)::acknowledge',
      (subscription, { params }) => {
        subscription.resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        subscription.acknowledgedProductId = params.productId;
      },
    );
    addSubscriptionRoute(
      'post',
      '/subscriptionsv2/tokens/:token([\\w-]+)::cancel',
      (subscription, { body }) => {
        subscription.resource.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
        subscription.cancellationType = body.cancellationContext.cancellationType;
      },
    );
  });

  return Object.assign(mock, {
    environment: {
      PLAY_STORE_CLIENT_EMAIL: CLIENT_EMAIL,
      PLAY_STORE_PRIVATE_KEY: serviceAccountKeys.privatePem,
    },
    endpoints: { googleTokenUrl: `${mock.url}/token`, playStoreUrl: mock.url },
    /** Returns a subscription whose API `resource` and its `lineItem` a test can change. */
    buySubscription(user, { plan = 'basic', ...resourceFields } = {}) {
      const token = randomUUID();
      const lineItem = {
        productId: STORE_PRODUCT_IDS[plan],
        expiryTime: addMonths(new Date(), 1),
        latestSuccessfulOrderId: randomUUID(),
      };
      const resource = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
        lineItems: [lineItem],
        ...resourceFields,
      };
      const subscription = {
        token,
        resource,
        lineItem,
        createReceipt: () => ({ provider: 'play_store', receipt: token }),
      };
      subscriptionsByToken.set(token, subscription);
      return subscription;
    },
  });
}
