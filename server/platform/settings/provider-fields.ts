import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { countField } from './fields';

/** A PEM key, with its line breaks either real or written as `\n`, as in Google's key file. */
function createPrivateKeyField(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return z
    .string()
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue({ code: 'custom', message: 'must be a private key in PEM format' });
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === keyType, `must be an ${keyType.toUpperCase()} key`);
}

export const providerFields = {
  /** The iOS bundle identifier, which is also the Android package name. */
  APP_BUNDLE_ID: z.string().default('com.renolark.app'),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),

  APP_STORE_APP_ID: countField.optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: createPrivateKeyField('ec').optional(),

  PLAY_STORE_CLIENT_EMAIL: z.email().optional(),
  PLAY_STORE_PRIVATE_KEY: createPrivateKeyField('rsa').optional(),

  APPLE_SIGN_IN_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: createPrivateKeyField('ec').optional(),

  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .optional(),
};

/** Groups of settings that must be set all together or not at all. */
export const PROVIDER_SETTING_GROUPS: (keyof typeof providerFields)[][] = [
  ['APP_STORE_APP_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'],
  ['PLAY_STORE_CLIENT_EMAIL', 'PLAY_STORE_PRIVATE_KEY'],
  ['APPLE_SIGN_IN_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_PRIVATE_KEY'],
];
