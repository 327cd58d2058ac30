import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common';
import { errorSchema } from './errors';
import { materialCategorySchema } from './materials';
import { safetyWarningSchema } from './safety';

export const QUESTION_MAX_LENGTH = 1000;
export const CHAT_ROLES = ['user', 'assistant'] as const;

export const chatSchema = z.object({
  id: idSchema,
  /** Empty until the first question. */
  title: z.string(),
  createdAt: timestampSchema,
  /** The time of the latest message. */
  updatedAt: timestampSchema,
});
export type Chat = z.infer<typeof chatSchema>;

export const createChatMessageSchema = z.object({ text: createTextSchema(1, QUESTION_MAX_LENGTH) });
export const chatMessageParamsSchema = z.object({ id: idSchema, messageId: idSchema });

/** The retailer fields are null when no retailer sells `category`. */
const chatProductSchema = z.object({
  name: z.string(),
  category: materialCategorySchema,
  priceEur: z.number(),
  retailerId: idSchema.nullable(),
  retailerName: z.string().nullable(),
  url: z.string().nullable(),
});
export type ChatProduct = z.infer<typeof chatProductSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  role: z.enum(CHAT_ROLES),
  /** Plain text. In an answer, a list item is a line that starts with "• " or "1. ". */
  text: z.string(),
  products: z.array(chatProductSchema),
  safetyWarnings: z.array(safetyWarningSchema),
  asbestosNote: z.string().nullable(),
  /** Set on a question: posting its text with this `Idempotency-Key` retries it. */
  idempotencyKey: z.string().nullable(),
  /** Set on an answer. */
  questionId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** The error for a question that was stored but not answered. */
export const unansweredErrorSchema = errorSchema.extend({ safetyWarnings: z.array(safetyWarningSchema) });
