import type { Idea, IdeaSummary } from '@renolark/contract';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { ideas, ideaTags, pictures } from '../../db/schema/catalogue';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { checkSafety } from '../safety';
import { listRelatedGuides } from './guides';
import { selectPictureUrl } from './pictures';

const TRENDING_IDEA_COUNT = 8;

function selectIdeas({ db, settings }: ServerContext) {
  const tagNames = db
    .select({ name: ideaTags.tagName })
    .from(ideaTags)
    .where(eq(ideaTags.ideaKey, ideas.key))
    .orderBy(ideaTags.tagName);
  return db
    .select({
      ...getTableColumns(ideas),
      imageUrl: selectPictureUrl(settings),
      tags: sql<string[]>`ARRAY${tagNames}`,
      proRequired: sql<boolean>`cardinality(${ideas.safetyTopics}) > 0 OR ${ideas.specialistNote} IS NOT NULL`,
    })
    .from(ideas)
    .innerJoin(pictures, eq(pictures.key, ideas.pictureKey));
}

export function listIdeas(context: ServerContext): Promise<IdeaSummary[]> {
  return selectIdeas(context).orderBy(ideas.position, ideas.roomType, ideas.key);
}

/** Ranks the current year first, then past years, then future years, so that no date empties the list. */
export function listTrendingIdeas(context: ServerContext): Promise<IdeaSummary[]> {
  const isFutureYear = sql`${ideas.year} > extract(year FROM now())`;
  return selectIdeas(context)
    .orderBy(isFutureYear, desc(ideas.year), ideas.position, ideas.roomType, ideas.key)
    .limit(TRENDING_IDEA_COUNT);
}

export async function getIdea(context: ServerContext, id: string): Promise<Idea> {
  const [row] = await selectIdeas(context).where(eq(ideas.id, id));
  if (!row) throw createNotFoundError('idea', id);
  const [relatedGuides, { safetyWarnings }] = await Promise.all([
    listRelatedGuides(context, row.key),
    checkSafety(context.db, { modelTopics: row.safetyTopics }),
  ]);
  return { ...row, relatedGuides, safetyWarnings };
}
