import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import {
  guideMaterialRules,
  guides,
  guideSteps,
  ideaGuides,
  ideas,
  ideaTags,
  pictures,
  tags,
} from '../../db/schema/catalogue';
import { priceBook } from '../../db/schema/materials';
import type { Transaction } from '../../platform/database';
import { resolveServerPath } from '../../platform/paths';
import { readCollection, seedCollection, seedRows } from '../../platform/starting-content';

interface GuideSeed extends Omit<typeof guides.$inferInsert, 'pictureKey'> {
  steps: { title: string; text: string }[];
  materialRules: Omit<typeof guideMaterialRules.$inferInsert, 'guideKey'>[];
}

interface IdeaSeed extends Omit<typeof ideas.$inferInsert, 'pictureKey'> {
  tags: string[];
  guideKeys: string[];
}

const STEP_POSITION_INTERVAL = 10;

async function loadKeys(
  tx: Transaction,
  keyColumn: AnyPgColumn<{ data: string; notNull: true }>,
): Promise<Set<string>> {
  const rows = await tx.select({ key: keyColumn }).from(keyColumn.table);
  return new Set(rows.map(({ key }) => key));
}

async function insertPicture(tx: Transaction, key: string): Promise<void> {
  const contents = await readFile(resolveServerPath(`db/content/pictures/${key}.webp`));
  await tx.insert(pictures).values({ key, contents }).onConflictDoNothing();
}

/** Skips a guide whose key the editor already uses, and a rule whose price book entry was deleted. */
async function insertGuides(tx: Transaction, seeds: GuideSeed[]): Promise<void> {
  const guideKeys = await loadKeys(tx, guides.key);
  const priceBookKeys = await loadKeys(tx, priceBook.key);
  for (const { steps, materialRules, ...guide } of seeds.filter(({ key }) => !guideKeys.has(key))) {
    const guideKey = guide.key;
    const stepRows = steps.map((step, index) => ({
      ...step,
      guideKey,
      position: (index + 1) * STEP_POSITION_INTERVAL,
    }));
    const ruleRows = materialRules
      .filter(({ priceBookKey }) => priceBookKeys.has(priceBookKey))
      .map((rule) => ({ ...rule, guideKey }));
    await insertPicture(tx, guideKey);
    await tx.insert(guides).values({ ...guide, pictureKey: guideKey });
    await tx.insert(guideSteps).values(stepRows);
    if (ruleRows.length > 0) await tx.insert(guideMaterialRules).values(ruleRows);
  }
}

/** Skips an idea whose key the editor already uses, and a link whose tag or guide was deleted. */
async function insertIdeas(tx: Transaction, seeds: IdeaSeed[]): Promise<void> {
  const ideaKeys = await loadKeys(tx, ideas.key);
  const tagNames = await loadKeys(tx, tags.name);
  const guideKeys = await loadKeys(tx, guides.key);
  for (const idea of seeds.filter(({ key }) => !ideaKeys.has(key))) {
    const ideaKey = idea.key;
    const tagRows = idea.tags.filter((name) => tagNames.has(name)).map((tagName) => ({ ideaKey, tagName }));
    const guideRows = idea.guideKeys
      .filter((key) => guideKeys.has(key))
      .map((guideKey) => ({ ideaKey, guideKey }));
    await insertPicture(tx, ideaKey);
    await tx.insert(ideas).values({ ...idea, pictureKey: ideaKey });
    if (tagRows.length > 0) await tx.insert(ideaTags).values(tagRows);
    if (guideRows.length > 0) await tx.insert(ideaGuides).values(guideRows);
  }
}

/** Seeds the JSON files in `db/content/<directory>` as one collection, so an entry can move between them. */
async function seedDirectory<Seed extends { key: string }>(
  tx: Transaction,
  directory: string,
  insertSeeds: (tx: Transaction, seeds: Seed[]) => Promise<void>,
): Promise<void> {
  const fileNames = await readdir(resolveServerPath(`db/content/${directory}`));
  const seedsByFile = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => readCollection<Seed>(`${directory}/${basename(fileName, '.json')}`)),
  );
  await seedRows(
    tx,
    directory,
    seedsByFile.flat(),
    (seed) => seed.key,
    (seeds) => insertSeeds(tx, seeds),
  );
}

export async function seedCatalogue(tx: Transaction): Promise<void> {
  await seedCollection<typeof tags.$inferInsert>(
    tx,
    'tags',
    (row) => row.name,
    (rows) => tx.insert(tags).values(rows).onConflictDoNothing(),
  );
  await seedDirectory(tx, 'guides', insertGuides);
  await seedDirectory(tx, 'ideas', insertIdeas);
}
