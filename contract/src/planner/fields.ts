import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';
import { roomTypeSchema } from '../rooms';

export const PLANNER_RECORD_KINDS = ['project', 'phase', 'task', 'shoppingItem'] as const;
export type PlannerRecordKind = (typeof PLANNER_RECORD_KINDS)[number];

/** Projects are counted per user, and the other kinds per project. */
export const MAX_PLANNER_RECORD_COUNTS: Record<PlannerRecordKind, number> = {
  project: 100,
  phase: 50,
  task: 2000,
  shoppingItem: 2000,
};

const FIELD_LIMITS = {
  nameLength: 60,
  titleLength: 200,
  unitLength: 30,
  urlLength: 2000,
  budgetEur: 10_000_000,
  priceEur: 100_000,
  quantity: 100_000,
  earliestDueDate: '1970-01-01',
} as const;

function createDecimalSchema(maxDecimals: number, maxValue: number): z.ZodNumber {
  return z
    .number()
    .min(0)
    .max(maxValue)
    .refine(
      (value) => Number(value.toFixed(maxDecimals)) === value,
      `must have at most ${maxDecimals} decimal places`,
    );
}

// Each schema below lists the fields that can be edited, and that last-write-wins applies to one by one.

export const projectFieldsSchema = z.object({
  name: createTextSchema(1, FIELD_LIMITS.nameLength),
  roomType: roomTypeSchema,
  budgetEur: createDecimalSchema(2, FIELD_LIMITS.budgetEur).nullable(),
  phaseOrder: z.array(idSchema).max(MAX_PLANNER_RECORD_COUNTS.phase),
});
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export const phaseFieldsSchema = z.object({ name: createTextSchema(1, FIELD_LIMITS.nameLength) });

export const taskFieldsSchema = z.object({
  title: createTextSchema(1, FIELD_LIMITS.titleLength),
  done: z.boolean(),
  dueDate: z.iso
    .date()
    .refine(
      (date) => date >= FIELD_LIMITS.earliestDueDate,
      `must not be before ${FIELD_LIMITS.earliestDueDate}`,
    )
    .nullable(),
  proRequired: z.boolean(),
});

export const shoppingItemFieldsSchema = z.object({
  name: createTextSchema(1, FIELD_LIMITS.titleLength),
  quantity: createDecimalSchema(3, FIELD_LIMITS.quantity).positive(),
  /** A `SalesUnit`, or any other text, which is shown as it is. */
  unit: createTextSchema(1, FIELD_LIMITS.unitLength),
  packSize: createTextSchema(1, FIELD_LIMITS.nameLength).nullable(),
  priceEur: createDecimalSchema(2, FIELD_LIMITS.priceEur).nullable(),
  retailerId: idSchema.nullable(),
  url: createTextSchema(1, FIELD_LIMITS.urlLength).check(z.httpUrl()).nullable(),
  bought: z.boolean(),
});
export type ShoppingItemFields = z.infer<typeof shoppingItemFieldsSchema>;

/** Identifies the material or safety topic that a record was made from. Unique within a project. */
export const sourceKeySchema = createTextSchema(1, FIELD_LIMITS.nameLength).nullable();
