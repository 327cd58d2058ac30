import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { safetyTopicEnum } from './enums';

export const safetyLevelEnum = pgEnum('safety_level', ['note', 'warning', 'emergency']);

export const safetyMessages = pgTable('safety_messages', {
  key: text().primaryKey(),
  topic: safetyTopicEnum().notNull(),
  level: safetyLevelEnum().notNull(),
  text: text().notNull(),
});

export const safetyRules = pgTable('safety_rules', {
  key: text().primaryKey(),
  messageKey: text()
    .notNull()
    .references(() => safetyMessages.key, { onUpdate: 'cascade' }),
  /** A case-insensitive PostgreSQL regular expression. */
  pattern: text().notNull(),
});
