import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgEnum, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { safetyTopicEnum } from './enums';

export const safetyLevelEnum = pgEnum('safety_level', ['note', 'warning', 'emergency']);
export const safetyLanguageEnum = pgEnum('safety_language', ['en', 'de']);
export const safetyScopeEnum = pgEnum('safety_scope', ['clause', 'sentence']);
/** Rules name `object` and `keyword` lists. The other kinds apply to all rules; see docs/safety.md. */
export const safetyListKindEnum = pgEnum('safety_list_kind', [
  'object',
  'keyword',
  'ignored',
  'separator',
  'leading_negation',
  'trailing_negation',
  'filler',
]);

const LETTER = '[0-9A-Za-zÀ-ÖØ-öø-ÿ]';
const WORD_TAIL = `([''-]?${LETTER})*`;
/** A word with a wildcard needs three letters, so that it cannot match most of the language. */
const WORD = `(${LETTER}${WORD_TAIL}|[*]?${LETTER}{3}${WORD_TAIL}[*]?)`;
const ALTERNATIVES = `${WORD}(/${WORD})*`;
const TERM_FORMAT = `^${ALTERNATIVES}( ([.]{3} ){0,2}${ALTERNATIVES})*$`;

export const safetyMessages = pgTable(
  'safety_messages',
  {
    key: text().primaryKey(),
    topic: safetyTopicEnum().notNull(),
    level: safetyLevelEnum().notNull(),
    text: text().notNull(),
  },
  (table) => [
    unique('safety_messages_one_per_topic_and_level').on(table.topic, table.level),
    check('safety_messages_text_length', sql`char_length(btrim(text)) BETWEEN 20 AND 200`),
    check('safety_messages_emergency_is_gas', sql`level <> 'emergency' OR topic = 'gas'`),
    check('safety_messages_note_is_asbestos', sql`level <> 'note' OR topic = 'asbestos'`),
  ],
);

export const safetyTermLists = pgTable(
  'safety_term_lists',
  {
    key: text().primaryKey(),
    kind: safetyListKindEnum().notNull().default('keyword'),
    description: text().notNull(),
  },
  () => [
    check('safety_term_lists_key_format', sql`key ~ '^[a-z][a-z0-9_]*$'`),
    check('safety_term_lists_description_not_blank', sql`btrim(description) <> ''`),
  ],
);

export const safetyTerms = pgTable(
  'safety_terms',
  {
    listKey: text()
      .notNull()
      .references(() => safetyTermLists.key, { onDelete: 'cascade' }),
    /** Selects the inflection rules. Every term is matched against every text. */
    language: safetyLanguageEnum().notNull(),
    term: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listKey, table.language, table.term] }),
    check('safety_terms_format', sql.raw(`term ~ '${TERM_FORMAT}'`)),
    check('safety_terms_length', sql`char_length(term) <= 300`),
  ],
);

/** Keys do not cascade on update, because the starting content of later releases refers to them. */
const createListReference = () => text().references(() => safetyTermLists.key);

export const safetyKeywordRules = pgTable(
  'safety_keyword_rules',
  {
    key: text().primaryKey(),
    messageKey: text()
      .notNull()
      .references(() => safetyMessages.key),
    subjectList: createListReference().notNull(),
    /** Must match in the subject's `scope`, on either side, with at most `maxGap` words between. */
    actionList: createListReference(),
    maxGap: integer(),
    scope: safetyScopeEnum().notNull().default('clause'),
    /** Must match anywhere in the same text. */
    contextList: createListReference(),
    /** Must not match on or between the subject and the action. */
    exceptionList: createListReference(),
    isNegatable: boolean().notNull().default(true),
  },
  () => [
    check('safety_keyword_rules_key_format', sql`key ~ '^[a-z][a-z0-9_]*$'`),
    check('safety_keyword_rules_action_has_max_gap', sql`(action_list IS NULL) = (max_gap IS NULL)`),
    check('safety_keyword_rules_max_gap_range', sql`max_gap BETWEEN 0 AND 20`),
    check(
      'safety_keyword_rules_exception_is_distinct',
      sql`exception_list <> subject_list AND exception_list <> action_list`,
    ),
  ],
);
