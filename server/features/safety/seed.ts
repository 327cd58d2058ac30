import {
  safetyKeywordRules,
  safetyLanguageEnum,
  safetyMessages,
  safetyTermLists,
  safetyTerms,
} from '../../db/schema/safety';
import type { Transaction } from '../../platform/database';
import { readCollection, seedCollection, seedRows } from '../../platform/starting-content';
import type { Language } from './inflection';
import type { TermRow } from './term-index';

type TermListContent = typeof safetyTermLists.$inferInsert & { terms: Record<Language, string[]> };

const TERM_FILE_SUFFIXES = ['grammar', 'electrical', 'load-bearing', 'gas', 'water', 'asbestos'];

function listTermRows({ key, terms }: TermListContent): TermRow[] {
  return safetyLanguageEnum.enumValues.flatMap((language) =>
    terms[language].map((term) => ({ listKey: key, language, term })),
  );
}

/** Skips a term that the editor has added already, or whose list the editor has deleted. */
async function insertTerms(tx: Transaction, rows: TermRow[]): Promise<void> {
  const listKeys = new Set((await tx.select().from(safetyTermLists)).map(({ key }) => key));
  const insertableRows = rows.filter(({ listKey }) => listKeys.has(listKey));
  if (insertableRows.length > 0) await tx.insert(safetyTerms).values(insertableRows).onConflictDoNothing();
}

/** Terms are recorded one by one, so that a release can add terms to a list that the editor has changed. */
async function seedTermLists(tx: Transaction): Promise<void> {
  const files = await Promise.all(
    TERM_FILE_SUFFIXES.map((suffix) => readCollection<TermListContent>(`safety-terms-${suffix}`)),
  );
  const lists = files.flat();
  await seedRows(
    tx,
    'safety-term-lists',
    lists,
    (list) => list.key,
    (rows) => tx.insert(safetyTermLists).values(rows),
  );
  await seedRows(
    tx,
    'safety-terms',
    lists.flatMap(listTermRows),
    ({ listKey, language, term }) => `${listKey} ${language} ${term}`,
    (rows) => insertTerms(tx, rows),
  );
}

export async function seedSafetyContent(tx: Transaction): Promise<void> {
  await seedCollection<typeof safetyMessages.$inferInsert>(
    tx,
    'safety-messages',
    (message) => message.key,
    (rows) => tx.insert(safetyMessages).values(rows),
  );
  await seedTermLists(tx);
  await seedCollection<typeof safetyKeywordRules.$inferInsert>(
    tx,
    'safety-keyword-rules',
    (rule) => rule.key,
    (rows) => tx.insert(safetyKeywordRules).values(rows),
  );
}
