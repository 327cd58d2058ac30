import { z } from 'zod';

export const REPORT_REASONS = ['offensive', 'unsafe', 'inaccurate', 'other'] as const;
export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });
export type ReportReason = z.infer<typeof reportRequestSchema>['reason'];
