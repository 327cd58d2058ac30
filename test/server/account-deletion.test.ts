import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getSubscription } from '../support/subscriptions';
import { startProviderStack } from './support/provider-stack';

const { stack, playStore, signIn, signInWith, createSubscriber, retryAfterOutage } =
  await startProviderStack();

test("every one of the account's tokens stops working at once", async () => {
  const user = await stack.createUser();
  const secondDevice = await stack.createUser({ email: user.email });
  expect((await user.delete('/account')).status).toBe(204);
  expect((await user.get('/account')).status).toBe(401);
  expect((await secondDevice.get('/account')).status).toBe(401);
});

test('the same address starts afresh', async () => {
  const user = await stack.createUser({ plan: 'pro' });
  await user.generateMakeover();
  await user.delete('/account');
  const { user: newUser } = await signInWith(stack, 'apple', { email: user.email, email_verified: true });
  expect(newUser.email).toBe(user.email);
  expect((await getSubscription(newUser)).plan).toBe('none');
  expect((await newUser.get('/makeovers')).body.items).toEqual([]);
});

test('the same Google subject starts afresh', async () => {
  const sub = randomUUID();
  const { user } = await signInWith(stack, 'google', { sub });
  await user.delete('/account');
  expect((await signInWith(stack, 'google', { sub })).user.id).not.toBe(user.id);
});

test("Apple's refresh token is revoked, even after an outage", async () => {
  const { user, refreshToken } = await signInWith(stack, 'apple');
  signIn.isDown = true;
  expect((await user.delete('/account')).status).toBe(204);
  await retryAfterOutage();
  await expect.poll(() => signIn.revokedTokens).toContain(refreshToken);
});

test('a Play subscription is cancelled, even after an outage', async () => {
  const { user, subscription } = await createSubscriber(playStore, {
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  });
  playStore.isDown = true;
  expect((await user.delete('/account')).status).toBe(204);
  await retryAfterOutage();
  await expect.poll(() => subscription.cancellationType).toBe('DEVELOPER_REQUESTED_STOP_PAYMENTS');
});
