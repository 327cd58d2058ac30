import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { BUNDLE_ID, generateKeys, startMockServer } from './mock-server';

const TEAM_ID = 'test-team';
const GOOGLE_CLIENT_ID = 'android-client';
const KEY_ID = 'signing-key';
const DEFAULT_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: BUNDLE_ID },
  google: { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID },
};

/** Serves one key set for both providers, and Apple's token and revocation endpoints. */
export async function startMockSignIn() {
  const signingKeys = generateKeys('rsa');
  const clientKeys = generateKeys('ec');
  const grantsByCode = new Map();
  const revokedTokens = [];

  const verifyClient = (body) =>
    jwtVerify(body.client_secret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: body.client_id,
      audience: DEFAULT_CLAIMS.apple.iss,
    });

  const mock = await startMockServer((server) => {
    server.get('/auth/keys', () => ({
      keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), kid: KEY_ID }],
    }));
    server.post('/auth/token', async ({ body }, reply) => {
      await verifyClient(body);
      return grantsByCode.get(body.code) ?? reply.status(400).send({ error: 'invalid_grant' });
    });
    server.post('/auth/revoke', async ({ body }, reply) => {
      await verifyClient(body);
      revokedTokens.push(body.token);
      return reply.send();
    });
  });

  return Object.assign(mock, {
    environment: {
      APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: 'client-key',
      APPLE_SIGN_IN_PRIVATE_KEY: clientKeys.privatePem,
      GOOGLE_CLIENT_IDS: `ios-client, ${GOOGLE_CLIENT_ID}`,
    },
    endpoints: { appleSignInUrl: mock.url, googleKeysUrl: `${mock.url}/auth/keys` },
    revokedTokens,
    /** Returns what the provider's sign-in gives the app, and the refresh token that its code is worth. */
    async issueCredential(provider, claims, privateKey = signingKeys.privateKey) {
      const exp = Math.floor(Date.now() / 1000) + 600;
      const identityToken = await new SignJWT({
        ...DEFAULT_CLAIMS[provider],
        sub: randomUUID(),
        exp,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey);
      const authorizationCode = randomUUID();
      const refreshToken = randomUUID();
      grantsByCode.set(authorizationCode, { id_token: identityToken, refresh_token: refreshToken });
      return { credential: { identityToken, authorizationCode }, refreshToken };
    },
  });
}
