import { z } from 'zod';
import { createTextSchema } from './common';

export const SAFETY_TOPICS = ['electrical', 'load_bearing', 'gas', 'water_main', 'asbestos'] as const;
export const safetyTopicSchema = z.enum(SAFETY_TOPICS);
export type SafetyTopic = z.infer<typeof safetyTopicSchema>;

export const safetyWarningSchema = z.object({
  topic: safetyTopicSchema,
  text: z.string(),
  emergency: z.boolean(),
});
export type SafetyWarning = z.infer<typeof safetyWarningSchema>;

export const safetyCheckRequestSchema = z.object({ text: createTextSchema(0, 2000) });
export const safetyCheckResponseSchema = z.object({ safetyWarnings: z.array(safetyWarningSchema) });
