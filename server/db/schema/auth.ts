import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  email: text().unique(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
  deletedAt: createTimestampColumn(),
});

export const createOwnerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createOwnerColumn(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const otpCodes = pgTable('otp_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  isUsed: boolean().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
