import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import {
  phaseFieldsSchema,
  projectFieldsSchema,
  shoppingItemFieldsSchema,
  sourceKeySchema,
  taskFieldsSchema,
  type PlannerRecordKind,
} from './fields';

export const PLANNER_RECORD_PATHS: Record<PlannerRecordKind, string> = {
  project: '/projects',
  phase: '/phases',
  task: '/tasks',
  shoppingItem: '/shopping-items',
};

const updateShape = { updatedAt: timestampSchema };
const createShape = { id: idSchema, ...updateShape };
/** Orders the phases that the project's `phaseOrder` does not list. */
const positionShape = { position: z.int32().min(0).optional() };

const { shape: projectShape } = projectFieldsSchema;
export const createProjectSchema = projectFieldsSchema.extend({
  ...createShape,
  budgetEur: projectShape.budgetEur.default(null),
  phaseOrder: projectShape.phaseOrder.default([]),
});
export type CreateProjectRequest = z.infer<typeof createProjectSchema>;

export const createPhaseSchema = phaseFieldsSchema.extend({
  ...createShape,
  ...positionShape,
  projectId: idSchema,
});
export type CreatePhaseRequest = z.infer<typeof createPhaseSchema>;

const { shape: taskShape } = taskFieldsSchema;
export const createTaskSchema = taskFieldsSchema.extend({
  ...createShape,
  phaseId: idSchema,
  done: taskShape.done.default(false),
  dueDate: taskShape.dueDate.default(null),
  proRequired: taskShape.proRequired.default(false),
  sourceKey: sourceKeySchema.default(null),
});
export type CreateTaskRequest = z.infer<typeof createTaskSchema>;

const { shape: itemShape } = shoppingItemFieldsSchema;
export const createShoppingItemSchema = shoppingItemFieldsSchema.extend({
  ...createShape,
  projectId: idSchema,
  unit: itemShape.unit.default('piece'),
  packSize: itemShape.packSize.default(null),
  priceEur: itemShape.priceEur.default(null),
  retailerId: itemShape.retailerId.default(null),
  url: itemShape.url.default(null),
  bought: itemShape.bought.default(false),
  sourceKey: sourceKeySchema.default(null),
});
export type CreateShoppingItemRequest = z.infer<typeof createShoppingItemSchema>;

export const PLANNER_UPDATE_SCHEMAS = {
  project: projectFieldsSchema.partial().extend(updateShape),
  phase: phaseFieldsSchema.partial().extend({ ...updateShape, ...positionShape }),
  task: taskFieldsSchema.partial().extend(updateShape),
  shoppingItem: shoppingItemFieldsSchema.partial().extend(updateShape),
};
export type PlannerUpdateRequest = z.infer<(typeof PLANNER_UPDATE_SCHEMAS)[PlannerRecordKind]>;
