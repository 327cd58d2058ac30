import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { makeoverSummarySchema } from '../makeovers';
import {
  phaseFieldsSchema,
  projectFieldsSchema,
  shoppingItemFieldsSchema,
  sourceKeySchema,
  taskFieldsSchema,
} from './fields';

/** `updatedAt` is the latest timestamp of any field. */
const recordShape = { id: idSchema, updatedAt: timestampSchema };

export const taskSchema = taskFieldsSchema.extend({
  ...recordShape,
  phaseId: idSchema,
  sourceKey: sourceKeySchema,
});
export type Task = z.infer<typeof taskSchema>;

export const phaseSchema = phaseFieldsSchema.extend({
  ...recordShape,
  projectId: idSchema,
  /** The phase's index in its project, from 0. */
  position: z.int(),
});
export type Phase = z.infer<typeof phaseSchema>;

const phaseDetailSchema = phaseSchema.extend({ tasks: z.array(taskSchema) });
export type PhaseDetail = z.infer<typeof phaseDetailSchema>;

export const shoppingItemSchema = shoppingItemFieldsSchema.extend({
  ...recordShape,
  projectId: idSchema,
  sourceKey: sourceKeySchema,
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const projectSchema = projectFieldsSchema.extend({
  ...recordShape,
  createdAt: timestampSchema,
  /** Increases with every write to the project, its phases, its tasks or its shopping items. */
  revision: z.int(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectSummarySchema = projectSchema.extend({ makeovers: z.array(makeoverSummarySchema) });
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const projectDetailSchema = projectSummarySchema.extend({
  phases: z.array(phaseDetailSchema),
  shoppingItems: z.array(shoppingItemSchema),
});
export type ProjectDetail = z.infer<typeof projectDetailSchema>;
