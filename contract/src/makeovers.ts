import { z } from 'zod';
import { createTextSchema, cursorQuerySchema, idSchema, timestampSchema } from './common';
import { jobErrorCodeSchema, jobStatusSchema } from './jobs';
import { materialItemSchema } from './materials';
import { roomSizeSchema, roomTypeSchema } from './rooms';
import { safetyWarningSchema } from './safety';

export const WISH_MIN_LENGTH = 10;
export const WISH_MAX_LENGTH = 500;
export const wishTextSchema = createTextSchema(WISH_MIN_LENGTH, WISH_MAX_LENGTH);

export const IMAGE_QUALITIES = ['standard', 'high'] as const;
export type ImageQuality = (typeof IMAGE_QUALITIES)[number];

export const createMakeoverSchema = z.object({
  roomType: roomTypeSchema,
  wishText: wishTextSchema,
  sourceImageUrl: z.string().max(500),
  projectId: idSchema.nullish(),
  roomSize: roomSizeSchema.nullish(),
});
export type CreateMakeoverRequest = z.infer<typeof createMakeoverSchema>;

export const createdMakeoverSchema = z.object({ id: idSchema, status: jobStatusSchema });
export type CreatedMakeover = z.infer<typeof createdMakeoverSchema>;

export const updateMakeoverSchema = z.object({
  roomSize: roomSizeSchema.optional(),
  projectId: idSchema.nullable().optional(),
});
export type UpdateMakeoverRequest = z.infer<typeof updateMakeoverSchema>;

export const makeoverListQuerySchema = cursorQuerySchema.extend({ roomType: roomTypeSchema.optional() });
export type MakeoverListQuery = z.infer<typeof makeoverListQuerySchema>;

export const makeoverSummarySchema = z.object({
  id: idSchema,
  projectId: idSchema.nullable(),
  roomType: roomTypeSchema,
  wishText: z.string(),
  sourceImageUrl: z.string(),
  resultImageUrl: z.string().nullable(),
  quality: z.enum(IMAGE_QUALITIES),
  status: jobStatusSchema,
  errorCode: jobErrorCodeSchema.nullable(),
  createdAt: timestampSchema,
});
export type MakeoverSummary = z.infer<typeof makeoverSummarySchema>;

export const makeoverSchema = makeoverSummarySchema.extend({
  roomSize: roomSizeSchema,
  isRoomSizeTypical: z.boolean(),
  materials: z.array(materialItemSchema),
  safetyWarnings: z.array(safetyWarningSchema),
  /** Set when the work removes old tiles, plaster or flooring and there is no asbestos warning. */
  asbestosNote: z.string().nullable(),
});
export type Makeover = z.infer<typeof makeoverSchema>;
