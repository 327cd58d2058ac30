import { JOB_ERROR_CODES, JOB_KINDS, JOB_STATUSES, type SafetyWarning } from '@renolark/contract';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';
import { media } from './media';

export const jobKindEnum = pgEnum('job_kind', JOB_KINDS);
export const jobStatusEnum = pgEnum('job_status', JOB_STATUSES);
export const jobErrorCodeEnum = pgEnum('job_error_code', JOB_ERROR_CODES);

/** The columns that makeovers and analyses share. Each kind has a detail table with the same `id`. */
export const jobs = pgTable(
  'jobs',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    kind: jobKindEnum().notNull(),
    status: jobStatusEnum().notNull().default('queued'),
    errorCode: jobErrorCodeEnum(),
    sourceMediaId: uuid()
      .notNull()
      .references(() => media.id),
    resultMediaId: uuid().references(() => media.id),
    safetyWarnings: jsonb().$type<SafetyWarning[]>().notNull().default([]),
    idempotencyKey: text(),
    /** The quota period that admitted the job and is charged for it. */
    periodStart: createTimestampColumn().notNull(),
    attempt: integer().notNull().default(0),
    leaseUntil: createTimestampColumn().notNull(),
    deadlineAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    unique('jobs_idempotency_key_unique').on(table.userId, table.kind, table.idempotencyKey),
    index().on(table.userId, table.kind, table.createdAt, table.id),
    index('jobs_open_index')
      .on(table.userId)
      .where(sql`status IN ('queued', 'generating')`),
    index().on(table.sourceMediaId),
    index().on(table.resultMediaId),
  ],
);
