import { expect, test } from 'vitest';
import { createStandInEnvironment } from '../../dev/server/environment';
import { createProviders } from '../../server/platform/providers';
import { parseSettings, settingsSchema } from '../../server/platform/settings';
import { generateKeys } from '../support/providers/mock-server';

const { privateKey, privatePem } = generateKeys('ec');
const APPLE_SIGN_IN_IDS = { APPLE_SIGN_IN_TEAM_ID: 'team', APPLE_SIGN_IN_KEY_ID: 'key' };

const readSettings = (overrides) =>
  parseSettings(settingsSchema, {
    ...createStandInEnvironment('smtp://127.0.0.1', 'http://127.0.0.1'),
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    PUBLIC_URL: 'http://127.0.0.1',
    ...overrides,
  });

test('by default no store and no sign-in provider has an adapter', () => {
  expect(createProviders(readSettings({}))).toEqual({ storeClients: {}, identityClients: {} });
});

test('a private key can be written on one line with \\n', () => {
  const settings = readSettings({
    ...APPLE_SIGN_IN_IDS,
    APPLE_SIGN_IN_PRIVATE_KEY: privatePem.replaceAll('\n', '\\n'),
  });
  expect(settings.APPLE_SIGN_IN_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

test.for([
  ['APP_STORE_PRIVATE_KEY: is required with APP_STORE_APP_ID', { APP_STORE_APP_ID: '1234' }],
  [
    'APPLE_SIGN_IN_PRIVATE_KEY: must be a private key in PEM format',
    { ...APPLE_SIGN_IN_IDS, APPLE_SIGN_IN_PRIVATE_KEY: 'AuthKey.p8' },
  ],
  [
    'PLAY_STORE_PRIVATE_KEY: must be an RSA key',
    { PLAY_STORE_CLIENT_EMAIL: 'billing@renolark.test', PLAY_STORE_PRIVATE_KEY: privatePem },
  ],
])('start-up stops with "%s"', ([message, overrides]) => {
  expect(() => readSettings(overrides)).toThrow(message);
});
