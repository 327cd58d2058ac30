import { TYPICAL_ROOM_SIZES, type Analysis, type AnalysisSummary, type Page } from '@renolark/contract';
import { and, eq } from 'drizzle-orm';
import { analyses } from '../../db/schema/analyses';
import { jobs } from '../../db/schema/jobs';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database';
import {
  createPage,
  filterBeforeCursor,
  orderNewestFirst,
  PAGE_QUERY_LIMIT,
} from '../../platform/pagination';
import type { Settings } from '../../platform/settings';
import { filterOwnedJob, IS_OVERDUE, timeOutOverdueJobs, type JobRef } from '../jobs';
import { listMaterialItems } from '../materials';
import { buildMediaUrl } from '../media';

const selectAnalyses = (db: Database) =>
  db
    .select({ job: jobs, details: analyses, isOverdue: IS_OVERDUE })
    .from(jobs)
    .innerJoin(analyses, eq(analyses.id, jobs.id));

type AnalysisRow = Awaited<ReturnType<typeof selectAnalyses>>[number];

function createSummary(settings: Settings, { job, details }: AnalysisRow): AnalysisSummary {
  const { id, title, roomType, colors, costMinEur, costMaxEur } = details;
  return {
    id,
    title,
    roomType,
    colors,
    costMinEur,
    costMaxEur,
    imageUrl: buildMediaUrl(settings, job.sourceMediaId),
    status: job.status === 'queued' ? 'generating' : job.status,
    errorCode: job.errorCode,
    createdAt: job.createdAt.toISOString(),
  };
}

export async function readAnalysis(context: ServerContext, ref: JobRef): Promise<Analysis> {
  const { db, settings } = context;
  const [row] = await selectAnalyses(db).where(filterOwnedJob(ref));
  if (!row) throw createNotFoundError('analysis', ref.id);
  if (row.isOverdue) {
    await timeOutOverdueJobs(db, filterOwnedJob(ref));
    return readAnalysis(context, ref);
  }
  const { roomType, description, asbestosNote } = row.details;
  const room = { roomType, roomSize: TYPICAL_ROOM_SIZES[roomType] };
  return {
    ...createSummary(settings, row),
    description,
    asbestosNote,
    safetyWarnings: row.job.safetyWarnings,
    materials: row.job.status === 'done' ? await listMaterialItems(db, ref.id, room) : [],
  };
}

export async function listAnalyses(
  { db, settings }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<AnalysisSummary>> {
  const rows = await selectAnalyses(db)
    .where(and(eq(jobs.userId, userId), eq(jobs.kind, 'analysis'), filterBeforeCursor(jobs, cursor)))
    .orderBy(...orderNewestFirst(jobs))
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map((row) => createSummary(settings, row)));
}
