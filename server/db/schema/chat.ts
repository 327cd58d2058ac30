import { CHAT_ROLES, type MaterialCategory, type SafetyWarning } from '@renolark/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';
import { reportReasonEnum } from './reports';

/** Has no link, because links are built from the current retailer rows on every read. */
export interface StoredProduct {
  name: string;
  searchTerm: string;
  category: MaterialCategory;
  priceEur: number;
}

export const chatRoleEnum = pgEnum('chat_role', CHAT_ROLES);

export const chatSessions = pgTable(
  'chat_sessions',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    title: text().notNull().default(''),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.updatedAt, table.id)],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: createIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => chatSessions.id, { onDelete: 'cascade' }),
    role: chatRoleEnum().notNull(),
    text: text().notNull(),
    products: jsonb().$type<StoredProduct[]>().notNull().default([]),
    safetyWarnings: jsonb().$type<SafetyWarning[]>().notNull().default([]),
    asbestosNote: text(),
    idempotencyKey: text(),
    questionId: uuid().references((): AnyPgColumn => chatMessages.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.sessionId, table.createdAt, table.id),
    unique('chat_messages_idempotency_key_unique').on(table.sessionId, table.idempotencyKey),
    unique('chat_messages_one_answer_per_question').on(table.questionId),
    check('chat_messages_question_has_key', sql`(role = 'user') = (idempotency_key IS NOT NULL)`),
    check('chat_messages_answer_has_question', sql`(role = 'assistant') = (question_id IS NOT NULL)`),
  ],
);

export const chatMessageReports = pgTable('chat_message_reports', {
  messageId: uuid()
    .primaryKey()
    .references(() => chatMessages.id, { onDelete: 'cascade' }),
  reason: reportReasonEnum().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
