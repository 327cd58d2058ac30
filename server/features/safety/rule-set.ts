import { sql } from 'drizzle-orm';
import { safetyKeywordRules, safetyMessages, safetyTermLists, safetyTerms } from '../../db/schema/safety';
import { getOnlyRow, type Queryable } from '../../platform/database';
import { buildTermIndex, type TermIndex } from './term-index';

export type Rule = typeof safetyKeywordRules.$inferSelect;
export type Message = typeof safetyMessages.$inferSelect;
export type ListKind = (typeof safetyTermLists.$inferSelect)['kind'];

export interface RuleSet {
  checksum: string;
  messages: Message[];
  rules: Rule[];
  kindsByList: Map<string, ListKind>;
  termIndex: TermIndex;
}

const TABLE_CHECKSUMS = [safetyMessages, safetyKeywordRules, safetyTermLists, safetyTerms].map(
  (table) => sql`(SELECT md5(string_agg(${table}::text, '')) FROM ${table})`,
);

let cachedRuleSet: RuleSet | undefined;

async function readChecksum(db: Queryable): Promise<string> {
  const { rows } = await db.execute<{ checksum: string }>(
    sql`SELECT concat_ws(' ', ${sql.join(TABLE_CHECKSUMS, sql`, `)}) AS checksum`,
  );
  return getOnlyRow(rows).checksum;
}

async function refreshRuleSet(tx: Queryable): Promise<RuleSet> {
  const checksum = await readChecksum(tx);
  const messages = await tx.select().from(safetyMessages);
  const rules = await tx.select().from(safetyKeywordRules);
  const lists = await tx.select().from(safetyTermLists);
  const terms = await tx.select().from(safetyTerms);
  // A concurrent request may have compiled the same rows by now.
  if (cachedRuleSet?.checksum !== checksum) {
    const kindsByList = new Map(lists.map(({ key, kind }) => [key, kind]));
    cachedRuleSet = { checksum, messages, rules, kindsByList, termIndex: buildTermIndex(terms) };
  }
  return cachedRuleSet;
}

/** Compiles the rules again only when the tables' checksum has changed, so an edit applies to the next check. */
export async function loadRuleSet(db: Queryable): Promise<RuleSet> {
  const checksum = await readChecksum(db);
  if (cachedRuleSet?.checksum === checksum) return cachedRuleSet;
  // One snapshot, so that the checksum describes exactly the rows that are compiled.
  return db.transaction(refreshRuleSet, { isolationLevel: 'repeatable read' });
}
