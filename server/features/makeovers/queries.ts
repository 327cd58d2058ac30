import {
  TYPICAL_ROOM_SIZES,
  type Makeover,
  type MakeoverListQuery,
  type MakeoverSummary,
  type Page,
} from '@renolark/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../../db/schema/auth';
import { jobs } from '../../db/schema/jobs';
import { makeovers } from '../../db/schema/makeovers';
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
import { createUnauthorizedError, IS_CURRENT_SESSION, readTokenHash } from '../auth';
import { IS_OVERDUE, timeOutOverdueJobs } from '../jobs';
import { listMaterialItems } from '../materials';
import { buildMediaUrl } from '../media';

const selectMakeovers = (db: Database) =>
  db
    .select({
      id: jobs.id,
      status: jobs.status,
      errorCode: jobs.errorCode,
      sourceMediaId: jobs.sourceMediaId,
      resultMediaId: jobs.resultMediaId,
      safetyWarnings: jobs.safetyWarnings,
      createdAt: jobs.createdAt,
      isOverdue: IS_OVERDUE,
      projectId: makeovers.projectId,
      roomType: makeovers.roomType,
      wishText: makeovers.wishText,
      quality: makeovers.quality,
      roomSize: makeovers.roomSize,
      asbestosNote: makeovers.asbestosNote,
    })
    .from(jobs)
    .innerJoin(makeovers, eq(makeovers.id, jobs.id));

type MakeoverRow = Awaited<ReturnType<typeof selectMakeovers>>[number];

function createSummary(settings: Settings, row: MakeoverRow): MakeoverSummary {
  const { id, projectId, roomType, wishText, quality, status, errorCode } = row;
  return {
    id,
    projectId,
    roomType,
    wishText,
    quality,
    status,
    errorCode,
    sourceImageUrl: buildMediaUrl(settings, row.sourceMediaId),
    resultImageUrl: row.resultMediaId && buildMediaUrl(settings, row.resultMediaId),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Returns a function that authenticates a request and reads its makeover in one prepared query. */
export function createMakeoverReader({
  db,
  settings,
}: ServerContext): (request: FastifyRequest, id: string) => Promise<Makeover> {
  const sessionUser = db.select({ userId: sessions.userId }).from(sessions).where(IS_CURRENT_SESSION);
  const query = selectMakeovers(db)
    .where(and(eq(jobs.id, sql.placeholder('id')), eq(jobs.userId, sessionUser)))
    .prepare('read_makeover');

  return async function readMakeover(request, id) {
    const tokenHash = readTokenHash(request);
    const [row] = await query.execute({ id, tokenHash });
    if (!row) {
      const [session] = await sessionUser.execute({ tokenHash });
      throw session ? createNotFoundError('makeover', id) : createUnauthorizedError();
    }
    if (row.isOverdue) {
      await timeOutOverdueJobs(db, eq(jobs.id, id));
      return readMakeover(request, id);
    }
    const roomSize = row.roomSize ?? TYPICAL_ROOM_SIZES[row.roomType];
    return {
      ...createSummary(settings, row),
      roomSize,
      isRoomSizeTypical: row.roomSize === null,
      safetyWarnings: row.safetyWarnings,
      asbestosNote: row.asbestosNote,
      materials:
        row.status === 'done' ? await listMaterialItems(db, id, { roomType: row.roomType, roomSize }) : [],
    };
  };
}

export async function listMakeovers(
  { db, settings }: ServerContext,
  userId: string,
  { cursor, roomType }: MakeoverListQuery,
): Promise<Page<MakeoverSummary>> {
  const rows = await selectMakeovers(db)
    .where(
      and(
        eq(jobs.userId, userId),
        eq(jobs.kind, 'makeover'),
        roomType && eq(makeovers.roomType, roomType),
        filterBeforeCursor(jobs, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(jobs))
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map((row) => createSummary(settings, row)));
}

export async function listProjectMakeovers(
  { db, settings }: ServerContext,
  userId: string,
  projectIds: string[],
): Promise<MakeoverSummary[]> {
  const rows = await selectMakeovers(db)
    .where(and(eq(jobs.userId, userId), inArray(makeovers.projectId, projectIds)))
    .orderBy(...orderNewestFirst(jobs));
  return rows.map((row) => createSummary(settings, row));
}
