import { hash, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createAppStoreClient } from '../../server/platform/providers/apple/app-store';
import {
  notificationSchema,
  renewalInfoSchema,
  transactionSchema,
} from '../../server/platform/providers/apple/app-store-payloads';
import { verifyCertificateChain, verifySignedData } from '../../server/platform/providers/apple/signed-data';
import { PRODUCTION_ENDPOINTS } from '../../server/platform/providers/endpoints';

// The fixtures are the test vectors of github.com/apple/app-store-server-library-node (MIT licence).
const readFixture = (fileName) => readFileSync(join(process.env.DATA_DIRECTORY, 'store-fixtures', fileName));
const readText = (fileName) => readFixture(fileName).toString().trim();
const hashPublicKey = (fileName) =>
  hash(
    'sha256',
    new X509Certificate(readFixture(fileName)).publicKey.export({ type: 'spki', format: 'der' }),
  );

const CERTIFICATES = JSON.parse(readText('chain-certs.json'));
const TEST_ROOT = hashPublicKey('testCA.der');
const APPLE_ROOT = PRODUCTION_ENDPOINTS.appleRootKeyHash;
const TEST_CHAIN = ['LEAF_CERT', 'INTERMEDIATE_CA', 'ROOT_CA'];

const verifyChain = (names, rootKeyHash, signedAtMs = Date.parse('2025-11-01')) =>
  verifyCertificateChain(
    names.map((name) => CERTIFICATES[name]),
    rootKeyHash,
    signedAtMs,
  );

const verifyFixture = (fileName, rootKeyHash = TEST_ROOT) =>
  verifySignedData(readText(fileName), rootKeyHash, z.looseObject({}));

/** The client has no API address or key, because no fixture is a complete subscription. */
const createClient = (options = {}) =>
  createAppStoreClient(
    { bundleId: 'com.example', appId: 1234, allowsTestPurchases: true, ...options },
    { appleRootKeyHash: TEST_ROOT },
  );

test('the pinned key is that of Apple Root CA - G3', () => {
  expect(hashPublicKey('AppleRootCA-G3.der')).toBe(APPLE_ROOT);
});

test("Apple's production signing chain is accepted under the pinned root", async () => {
  const key = await verifyChain(
    ['REAL_APPLE_SIGNING_CERTIFICATE', 'REAL_APPLE_INTERMEDIATE', 'REAL_APPLE_ROOT'],
    APPLE_ROOT,
  );
  expect(key.asymmetricKeyDetails).toEqual({ namedCurve: 'prime256v1' });
});

test("the test chain yields its leaf's key", async () => {
  const key = await verifyChain(TEST_CHAIN, TEST_ROOT);
  expect(key.export({ type: 'spki', format: 'der' }).toString('base64')).toBe(
    CERTIFICATES.LEAF_CERT_PUBLIC_KEY,
  );
});

test('the test chain is rejected after it has expired', async () => {
  await expect(verifyChain(TEST_CHAIN, TEST_ROOT, Date.parse('2042-04-12'))).rejects.toThrow(
    'is not valid at signedDate',
  );
});

test.for([
  ["leaf lacks Apple's extension", ['LEAF_CERT_INVALID_OID', 'INTERMEDIATE_CA', 'ROOT_CA'], TEST_ROOT],
  [
    "intermediate lacks Apple's extension",
    ['LEAF_CERT_FOR_INTERMEDIATE_CA_INVALID_OID', 'INTERMEDIATE_CA_INVALID_OID', 'ROOT_CA'],
    TEST_ROOT,
  ],
  ['intermediate is not issued by the root', ['LEAF_CERT', 'INTERMEDIATE_CA', 'REAL_APPLE_ROOT'], APPLE_ROOT],
])('a chain is rejected with "%s"', async ([message, names, rootKeyHash]) => {
  await expect(verifyChain(names, rootKeyHash)).rejects.toThrow(message);
});

test.for(['transactionInfo.jws', 'renewalInfo.jws'])('%s verifies under the test root', async (fileName) => {
  expect(await verifyFixture(fileName)).toMatchObject({ environment: 'Sandbox' });
});

test("transactionInfo.jws is rejected under Apple's root", async () => {
  await expect(verifyFixture('transactionInfo.jws', APPLE_ROOT)).rejects.toThrow('root is not trusted');
});

test.for(['missingX5CHeaderClaim.jws', 'xcode-signed-transaction.jws'])(
  '%s is rejected',
  async (fileName) => {
    await expect(verifyFixture(fileName)).rejects.toMatchObject({ code: 'invalid_receipt' });
  },
);

test('a signed transaction without a product grants no plan', async () => {
  await expect(createClient().verifyReceipt(readText('transactionInfo.jws'))).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

test('the TEST notification is accepted and concerns no subscription', async () => {
  expect(await createClient().verifyNotification(readText('testNotification.jws'))).toBeNull();
});

test('a sandbox notification is rejected unless test purchases are allowed', async () => {
  const client = createClient({ allowsTestPurchases: false });
  await expect(client.verifyNotification(readText('testNotification.jws'))).rejects.toThrow(
    'environment must be Production',
  );
});

test("another app's notification is rejected", async () => {
  await expect(createClient().verifyNotification(readText('wrongBundleId.jws'))).rejects.toThrow(
    'bundleId must be com.example',
  );
});

test.for([
  ['signedTransaction.json', transactionSchema],
  ['signedRenewalInfo.json', renewalInfoSchema],
  ['signedNotification.json', notificationSchema],
])('%s holds every field that its schema reads', ([fileName, schema]) => {
  expect(Object.keys(schema.parse(JSON.parse(readText(fileName))))).toEqual(Object.keys(schema.shape));
});
