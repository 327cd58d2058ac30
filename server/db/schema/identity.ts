import { IDENTITY_PROVIDERS } from '@renolark/contract';
import { index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';

export const identityProviderEnum = pgEnum('identity_provider', IDENTITY_PROVIDERS);

export const identities = pgTable(
  'identities',
  {
    provider: identityProviderEnum().notNull(),
    /** The `sub` claim of the provider's identity tokens. */
    subject: text().notNull(),
    userId: createOwnerColumn(),
    encryptedRefreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const signInNonces = pgTable('sign_in_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});
