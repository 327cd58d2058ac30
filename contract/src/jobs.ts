import { z } from 'zod';

export const JOB_KINDS = ['makeover', 'analysis'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const JOB_STATUSES = ['queued', 'generating', 'done', 'failed'] as const;
export const jobStatusSchema = z.enum(JOB_STATUSES);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const JOB_ERROR_CODES = ['timeout', 'refused_content', 'no_room', 'model_error'] as const;
export const jobErrorCodeSchema = z.enum(JOB_ERROR_CODES);
export type JobErrorCode = z.infer<typeof jobErrorCodeSchema>;

export const POLL_INTERVAL_SECONDS = 2;

export function isJobOpen(status: JobStatus): boolean {
  return status === 'queued' || status === 'generating';
}
