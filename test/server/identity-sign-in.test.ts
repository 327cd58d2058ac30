import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { identities, signInNonces } from '../../server/db/schema/identity';
import { generateKeys } from '../support/providers/mock-server';
import { startProviderStack } from './support/provider-stack';

const { stack, signIn, signInWith, createProviders } = await startProviderStack();
const unknownKey = generateKeys('rsa').privateKey;

/** Gives the server new adapters, with no cached keys, for the rest of the test. */
function replaceIdentityClients(overrides?) {
  const { providers } = stack.context;
  const originalClients = providers.identityClients;
  providers.identityClients = createProviders(overrides).identityClients;
  onTestFinished(() => void (providers.identityClients = originalClients));
}

describe.for(['apple', 'google'])('POST /auth/%s', (provider) => {
  test('a valid token creates an account and signs it in', async () => {
    const { user } = await signInWith(stack, provider, {
      email: `New.${provider}@Gmail.com`,
      email_verified: true,
    });
    expect((await user.get('/account')).body).toEqual({
      id: user.id,
      email: `new.${provider}@gmail.com`,
      identities: [{ provider, isRevocable: provider === 'apple' }],
    });
  });

  test('a subject keeps its account when its address changes', async () => {
    const claims = { sub: randomUUID(), email_verified: true };
    const first = await signInWith(stack, provider, { ...claims, email: `before.${provider}@gmail.com` });
    const second = await signInWith(stack, provider, { ...claims, email: `after.${provider}@gmail.com` });
    expect(second.user.id).toBe(first.user.id);
  });

  test.for([
    { iss: 'https://issuer.example' },
    { aud: 'another-app' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'never-issued' },
    { nonce: undefined },
  ])('a token with %o is refused', async (claims) => {
    expect((await signInWith(stack, provider, claims)).body.code).toBe('invalid_identity_token');
  });

  test('a token signed with another key is refused', async () => {
    const { nonce } = (await stack.anonymous.post('/auth/nonce')).body;
    const { credential } = await signIn.issueCredential(provider, { nonce }, unknownKey);
    expect((await stack.anonymous.post(`/auth/${provider}`, credential)).body.code).toBe(
      'invalid_identity_token',
    );
  });

  test('a token works only once', async () => {
    const { credential } = await signInWith(stack, provider);
    expect((await stack.anonymous.post(`/auth/${provider}`, credential)).body.code).toBe(
      'invalid_identity_token',
    );
  });

  test('an unreachable key server is reported as an outage', async () => {
    replaceIdentityClients();
    signIn.isDown = true;
    expect((await signInWith(stack, provider)).body.code).toBe('provider_unavailable');
  });
});

test.for([
  ['apple', 'example.com', { email_verified: true }],
  ['apple', 'example.com', { email_verified: 'true' }],
  ['google', 'gmail.com', { email_verified: true }],
  ['google', 'example.com', { email_verified: true, hd: 'example.com' }],
])('%s joins the account of an address at %s with %o', async ([provider, domain, claims]) => {
  const { id, email } = await stack.createUser({ email: `${randomUUID()}@${domain}` });
  expect((await signInWith(stack, provider, { email, ...claims })).user.id).toBe(id);
});

test.for([
  ['apple', 'example.com', { email_verified: 'false' }],
  ['apple', 'example.com', {}],
  ['google', 'gmail.com', { email_verified: false }],
  ['google', 'example.com', { email_verified: true }],
  ['google', 'notgmail.com', { email_verified: true }],
])('%s gets a separate account for an address at %s with %o', async ([provider, domain, claims]) => {
  const { id, email } = await stack.createUser({ email: `${randomUUID()}@${domain}` });
  const { user } = await signInWith(stack, provider, { email, ...claims });
  expect(user.id).not.toBe(id);
  expect(user.email).toBeNull();
});

test('simultaneous first sign-ins of one subject share one account', async () => {
  const sub = randomUUID();
  const results = await Promise.all(Array.from({ length: 5 }, () => signInWith(stack, 'apple', { sub })));
  expect(new Set(results.map(({ user }) => user.id)).size).toBe(1);
});

test('a token with an expired nonce is refused', async () => {
  const { nonce } = (await stack.anonymous.post('/auth/nonce')).body;
  await stack.db.update(signInNonces).set({ expiresAt: new Date(0) });
  expect((await signInWith(stack, 'google', { nonce })).body.code).toBe('invalid_identity_token');
});

test("Apple's refresh token is not stored in plain text", async () => {
  const { refreshToken } = await signInWith(stack, 'apple');
  expect(JSON.stringify(await stack.db.select().from(identities))).not.toContain(refreshToken);
});

test('a rejected authorization code signs in without a revocable token', async () => {
  const { user } = await signInWith(stack, 'apple', {}, { authorizationCode: 'expired' });
  expect((await user.get('/account')).body.identities).toEqual([{ provider: 'apple', isRevocable: false }]);
});

test("another subject's authorization code is not kept for revocation", async () => {
  const { authorizationCode } = (await signIn.issueCredential('apple', {})).credential;
  const { user } = await signInWith(stack, 'apple', {}, { authorizationCode });
  expect((await user.get('/account')).body.identities).toEqual([{ provider: 'apple', isRevocable: false }]);
});

test('a rejected authorization code leaves an earlier refresh token in place', async () => {
  const sub = randomUUID();
  await signInWith(stack, 'apple', { sub });
  const { user } = await signInWith(stack, 'apple', { sub }, { authorizationCode: 'expired' });
  expect((await user.get('/account')).body.identities).toEqual([{ provider: 'apple', isRevocable: true }]);
});

test('a provider that is not configured is neither listed nor accepted', async () => {
  replaceIdentityClients({ GOOGLE_CLIENT_IDS: '' });
  expect((await stack.anonymous.get('/auth/providers')).body).toEqual({ providers: ['apple'] });
  expect((await signInWith(stack, 'google')).body.code).toBe('invalid_identity_token');
});
