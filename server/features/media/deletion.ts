import { idSchema } from '@renolark/contract';
import { and, eq, inArray, lt, notExists, type SQL } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { jobs } from '../../db/schema/jobs';
import { media } from '../../db/schema/media';
import type { ServerContext } from '../../platform/context';
import { addSecondsToNow, type Queryable, type Transaction } from '../../platform/database';
import { enqueueTask } from '../../platform/task-queue';
import { lockUser } from '../auth';
import { deleteImageFiles } from './storage';

const DELETE_FILES_TASK = 'delete_media_files';
const UPLOAD_RETENTION_SECONDS = 24 * 3600;

function filterUnreferenced(db: Queryable): SQL | undefined {
  return and(
    notExists(db.select().from(jobs).where(eq(jobs.sourceMediaId, media.id))),
    notExists(db.select().from(jobs).where(eq(jobs.resultMediaId, media.id))),
  );
}

async function deleteUnreferencedRows(tx: Transaction, userId: string, filter?: SQL): Promise<void> {
  const deletedRows = await tx
    .delete(media)
    .where(and(eq(media.userId, userId), filter, filterUnreferenced(tx)))
    .returning({ id: media.id });
  if (deletedRows.length > 0) {
    await enqueueTask(tx, DELETE_FILES_TASK, { mediaIds: deletedRows.map(({ id }) => id) });
  }
}

/**
 * Deletes those of `mediaIds` (by default, all of the user's media) that no job references, and enqueues
 * the removal of their files. The caller must hold the user lock.
 */
export function deleteUnreferencedMedia(tx: Transaction, userId: string, mediaIds?: string[]): Promise<void> {
  return deleteUnreferencedRows(tx, userId, mediaIds && inArray(media.id, mediaIds));
}

/** Deletes uploads that never became part of a job, and results left behind by a crashed worker. */
export async function deleteAbandonedMedia({ db }: ServerContext): Promise<void> {
  const isPastRetention = lt(media.createdAt, addSecondsToNow(-UPLOAD_RETENTION_SECONDS));
  const owners = await db
    .selectDistinct({ userId: media.userId })
    .from(media)
    .where(and(isPastRetention, filterUnreferenced(db)));
  for (const { userId } of owners) {
    await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      await deleteUnreferencedRows(tx, userId, isPastRetention);
    });
  }
}

export function createMediaTasks({ files }: ServerContext): TaskList {
  return {
    async [DELETE_FILES_TASK](payload) {
      const { mediaIds } = z.object({ mediaIds: z.array(idSchema) }).parse(payload);
      for (const mediaId of mediaIds) await deleteImageFiles(files, mediaId);
    },
  };
}
