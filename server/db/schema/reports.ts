import { REPORT_REASONS } from '@renolark/contract';
import { pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns';
import { jobs } from './jobs';

export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);

export const jobReports = pgTable('job_reports', {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
  reason: reportReasonEnum().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
