import { subDays } from 'date-fns';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { verifySignedData } from '../../server/platform/providers/apple/signed-data';
import { createAppleSigner } from '../support/providers/apple-signer';

const PAYLOAD = { productId: 'basic' };
const signer = await createAppleSigner();
const otherSigner = await createAppleSigner();

const verifyJws = (jws, trustedSigner = signer) =>
  verifySignedData(jws, trustedSigner.rootKeyHash, z.object({ productId: z.string() }));

test('a payload signed under the pinned root is returned', async () => {
  expect(await verifyJws(await signer.signPayload(PAYLOAD))).toEqual(PAYLOAD);
});

test.for([
  ['intermediate is not issued by the root', { intermediate: { issuer: { name: 'Test Root' } } }],
  ['intermediate is not a CA', { intermediate: { isCa: false } }],
  ["intermediate lacks Apple's extension", { intermediate: { oid: null } }],
  ['leaf is not issued by the intermediate', { leaf: { issuer: { name: 'Test Intermediate' } } }],
  ["leaf lacks Apple's extension", { leaf: { oid: null } }],
  ['is not valid at signedDate', { leaf: { notAfter: subDays(new Date(), 1) } }],
])('a chain is rejected with "%s"', async ([message, overrides]) => {
  const flawedSigner = await createAppleSigner(overrides);
  await expect(verifyJws(await flawedSigner.signPayload(PAYLOAD), flawedSigner)).rejects.toThrow(message);
});

test('a certificate that has expired since signedDate is accepted', async () => {
  const oldSigner = await createAppleSigner({ leaf: { notAfter: subDays(new Date(), 1) } });
  const jws = await oldSigner.signPayload({ ...PAYLOAD, signedDate: subDays(new Date(), 2).getTime() });
  expect(await verifyJws(jws, oldSigner)).toEqual(PAYLOAD);
});

test.for([
  ['another root', () => otherSigner.signPayload(PAYLOAD)],
  ['the trusted chain but another key', () => otherSigner.signPayload(PAYLOAD, { x5c: signer.x5c })],
  ['two certificates', () => signer.signPayload(PAYLOAD, { x5c: signer.x5c.slice(0, 2) })],
  ['no certificates', () => signer.signPayload(PAYLOAD, { x5c: undefined })],
  ['a missing field', () => signer.signPayload({})],
])('a JWS with %s is an invalid receipt', async ([, createJws]) => {
  await expect(verifyJws(await createJws())).rejects.toMatchObject({ code: 'invalid_receipt' });
});
