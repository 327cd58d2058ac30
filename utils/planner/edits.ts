import {
  idSchema,
  makeoverSummarySchema,
  phaseFieldsSchema,
  PLANNER_RECORD_KINDS,
  projectFieldsSchema,
  shoppingItemFieldsSchema,
  sourceKeySchema,
  taskFieldsSchema,
} from '@renolark/contract';
import { z } from 'zod';

/** `id` is the edited record's, which for a project equals `projectId`. */
const targetShape = { id: idSchema, projectId: idSchema };

const createEditSchema = <Action extends string, Kind extends string, Fields extends z.ZodType>(
  action: Action,
  kind: Kind,
  fields: Fields,
) => z.object({ ...targetShape, action: z.literal(action), kind: z.literal(kind), fields });

/** Edits are stored on the phone, so every later release must still parse this shape. */
export const editSchema = z.union([
  createEditSchema('create', 'project', projectFieldsSchema),
  createEditSchema('create', 'phase', phaseFieldsSchema),
  createEditSchema(
    'create',
    'task',
    taskFieldsSchema.extend({ phaseId: idSchema, sourceKey: sourceKeySchema }),
  ),
  createEditSchema('create', 'shoppingItem', shoppingItemFieldsSchema.extend({ sourceKey: sourceKeySchema })),
  createEditSchema('update', 'project', projectFieldsSchema.partial()),
  createEditSchema('update', 'phase', phaseFieldsSchema.partial()),
  createEditSchema('update', 'task', taskFieldsSchema.partial()),
  createEditSchema('update', 'shoppingItem', shoppingItemFieldsSchema.partial()),
  createEditSchema('attach', 'makeover', makeoverSummarySchema),
  z.object({ ...targetShape, action: z.literal('delete'), kind: z.enum(PLANNER_RECORD_KINDS) }),
]);

export type Edit = z.infer<typeof editSchema>;
export type EditOf<Action extends Edit['action']> = Extract<Edit, { action: Action }>;
