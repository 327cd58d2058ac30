import type { Guide, GuideStep, GuideSummary } from '@renolark/contract';
import { eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { guideMaterialRules, guides, guideSteps, ideaGuides, pictures } from '../../db/schema/catalogue';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { checkSafety } from '../safety';
import { selectPictureUrl } from './pictures';

type GuideRow = typeof guides.$inferSelect & GuideSummary;

function selectGuides({ db, settings }: ServerContext, condition?: SQL): Promise<GuideRow[]> {
  return db
    .select({
      ...getTableColumns(guides),
      imageUrl: selectPictureUrl(settings),
      proRequired: sql<boolean>`cardinality(${guides.safetyTopics}) > 0`,
    })
    .from(guides)
    .innerJoin(pictures, eq(pictures.key, guides.pictureKey))
    .where(condition)
    .orderBy(guides.position, guides.key);
}

function selectSteps(
  { db, settings }: ServerContext,
  guideKeys: string[],
): Promise<(GuideStep & { guideKey: string })[]> {
  return db
    .select({
      guideKey: guideSteps.guideKey,
      order: sql<number>`row_number() OVER (PARTITION BY ${guideSteps.guideKey} ORDER BY ${guideSteps.position})::integer`,
      title: guideSteps.title,
      text: guideSteps.text,
      imageUrl: sql<string | null>`${selectPictureUrl(settings)}`,
    })
    .from(guideSteps)
    .leftJoin(pictures, eq(pictures.key, guideSteps.pictureKey))
    .where(inArray(guideSteps.guideKey, guideKeys))
    .orderBy(guideSteps.position);
}

export async function listGuides(context: ServerContext, condition?: SQL): Promise<Guide[]> {
  const { db } = context;
  const rows = await selectGuides(context, condition);
  const guideKeys = rows.map(({ key }) => key);
  const [steps, materialRules, { safetyWarnings }] = await Promise.all([
    selectSteps(context, guideKeys),
    db.select().from(guideMaterialRules).where(inArray(guideMaterialRules.guideKey, guideKeys)),
    checkSafety(db, { modelTopics: rows.flatMap(({ safetyTopics }) => safetyTopics) }),
  ]);
  return rows.map((row) => ({
    ...row,
    steps: steps.filter(({ guideKey }) => guideKey === row.key),
    materialRules: materialRules.filter(({ guideKey }) => guideKey === row.key),
    safetyWarnings: safetyWarnings.filter(({ topic }) => row.safetyTopics.includes(topic)),
  }));
}

export async function getGuide(context: ServerContext, id: string): Promise<Guide> {
  const [guide] = await listGuides(context, eq(guides.id, id));
  if (!guide) throw createNotFoundError('guide', id);
  return guide;
}

export function listRelatedGuides(context: ServerContext, ideaKey: string): Promise<GuideSummary[]> {
  const relatedKeys = context.db
    .select({ key: ideaGuides.guideKey })
    .from(ideaGuides)
    .where(eq(ideaGuides.ideaKey, ideaKey));
  return selectGuides(context, inArray(guides.key, relatedKeys));
}
