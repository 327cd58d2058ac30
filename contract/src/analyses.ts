import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { jobErrorCodeSchema, jobStatusSchema } from './jobs';
import { materialItemSchema } from './materials';
import { roomTypeSchema } from './rooms';
import { safetyWarningSchema } from './safety';

export const createAnalysisSchema = z.object({ imageUrl: z.string().max(500) });

/** Until `status` is `done`, the texts and lists are empty, the costs are 0 and `roomType` is `other`. */
export const analysisSummarySchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  status: jobStatusSchema.exclude(['queued']),
  errorCode: jobErrorCodeSchema.nullable(),
  title: z.string(),
  /** Quantities and costs assume the typical size of this room type. */
  roomType: roomTypeSchema,
  /** `#RRGGBB` values, from light to dark. */
  colors: z.array(z.string()),
  costMinEur: z.number(),
  costMaxEur: z.number(),
  createdAt: timestampSchema,
});
export type AnalysisSummary = z.infer<typeof analysisSummarySchema>;

export const analysisSchema = analysisSummarySchema.extend({
  description: z.string(),
  materials: z.array(materialItemSchema),
  safetyWarnings: z.array(safetyWarningSchema),
  asbestosNote: z.string().nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;
