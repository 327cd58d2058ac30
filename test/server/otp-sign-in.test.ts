import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { otpCodes, sessions } from '../../server/db/schema/auth';
import { createApiClient } from '../support/api-client';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false, overrides: { SIGN_INS_PER_CLIENT_PER_HOUR: '40' } });

const requestCode = (email) => stack.anonymous.post('/auth/otp/request', { email });
const verifyCode = (email, code) => stack.anonymous.post('/auth/otp/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(email) {
  await requestCode(email);
  return stack.getLatestCode(email);
}

test('a mailed code gives a working token', async () => {
  const { body } = await verifyCode('token@example.com', await receiveCode('token@example.com'));
  expect((await createApiClient(stack.url, body.token).get('/subscription')).body.plan).toBe('none');
});

test('an address with spaces and capitals signs in to the same account', async () => {
  const user = await stack.createUser({ email: 'anna@example.com' });
  await requestCode(' Anna@Example.com ');
  const { body } = await verifyCode('ANNA@example.com', stack.getLatestCode('anna@example.com'));
  expect(body.user.id).toBe(user.id);
});

test('known and unknown addresses get the same answer', async () => {
  const { email } = await stack.createUser();
  const [known, unknown] = [await requestCode(email), await requestCode('unknown@example.com')];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('an address with a line break is refused', async () => {
  expect((await requestCode('a@example.com\r\nBcc: b@example.com')).status).toBe(400);
});

test('one of ten simultaneous correct attempts signs in', async () => {
  const code = await receiveCode('once@example.com');
  const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode('once@example.com', code)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test.each([
  [4, 200],
  [5, 429],
])('after %i wrong attempts the correct code gets %i', async (attemptCount, expectedStatus) => {
  const email = `attempts${attemptCount}@example.com`;
  const code = await receiveCode(email);
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))));
  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('an expired code is refused', async () => {
  const code = await receiveCode('late@example.com');
  await stack.db.update(otpCodes).set({ expiresAt: new Date(0) });
  expect((await verifyCode('late@example.com', code)).body.code).toBe('code_expired');
});

test('the seventh code for one address within an hour is refused', async () => {
  const responses = await Promise.all(Array.from({ length: 7 }, () => requestCode('many@example.com')));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('one client is limited across addresses', async () => {
  const responses = await Promise.all(
    Array.from({ length: 41 }, (_, index) =>
      stack.api.inject({
        method: 'POST',
        url: '/auth/otp/request',
        remoteAddress: '127.0.0.2',
        payload: { email: `client${index}@example.com` },
      }),
    ),
  );
  expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
});

test('an SMTP failure is reported', async () => {
  vi.spyOn(stack.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
  expect((await requestCode('nomail@example.com')).body.code).toBe('mail_unavailable');
});

test('the database holds no plain token', async () => {
  const { session } = await stack.createUser();
  expect(JSON.stringify(await stack.db.select().from(sessions))).not.toContain(session.token);
});

test('sign-out revokes the token', async () => {
  const user = await stack.createUser();
  await user.post('/auth/sign-out');
  expect((await user.get('/subscription')).status).toBe(401);
});

test('an expired token is refused', async () => {
  const user = await stack.createUser();
  await stack.db.update(sessions).set({ expiresAt: sql`now() - interval '1 second'` });
  expect((await user.get('/subscription')).status).toBe(401);
});
