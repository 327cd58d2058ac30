import {
  parseDecimalInput,
  phaseFieldsSchema,
  projectFieldsSchema,
  ROOM_TYPES,
  shoppingItemFieldsSchema,
  taskFieldsSchema,
} from '@renolark/contract';
import { z } from 'zod';
import { i18n } from '@/i18n';
import { formatNumber } from '../format';

// These schemas convert typed text to a record's fields. The limits come from the contract's schemas.

type ParseResult<Value> = { value: Value } | { message: string };

function createInputSchema<Value>(
  parseInput: (input: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((input, context) => {
    // Pasted text can contain line breaks and other control characters.
    const result = parseInput(input.replace(/[\s\0-\x1f]+/g, ' ').trim());
    if ('value' in result) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

function createOptionalInputSchema<Value>(
  parseInput: (input: string) => ParseResult<Value>,
): z.ZodType<Value | null, string> {
  return createInputSchema<Value | null>((input) => (input === '' ? { value: null } : parseInput(input)));
}

function parseText(input: string, fieldSchema: z.ZodString): ParseResult<string> {
  const max = fieldSchema.maxLength ?? Infinity;
  return input.length > max ? { message: i18n.t('planner.form.tooLong', { max }) } : { value: input };
}

function createRequiredTextSchema(
  fieldSchema: z.ZodString,
  emptyKey: 'nameMissing' | 'titleMissing',
): z.ZodType<string, string> {
  return createInputSchema((input) =>
    input === '' ? { message: i18n.t(`planner.form.${emptyKey}`) } : parseText(input, fieldSchema),
  );
}

function parseNumber(input: string, fieldSchema: z.ZodNumber, maxDecimals: 2 | 3): ParseResult<number> {
  const { value, error } = parseDecimalInput(input, maxDecimals);
  if (error) return { message: i18n.t(`common.number.${error}`) };
  // Math.abs turns "-0" into 0.
  if (fieldSchema.safeParse(value).success) return { value: Math.abs(value) };
  if (value > 0)
    return { message: i18n.t('planner.form.tooLarge', { max: formatNumber(fieldSchema.maxValue ?? 0) }) };
  return {
    message: i18n.t(fieldSchema.safeParse(0).success ? 'planner.form.negative' : 'planner.form.notPositive'),
  };
}

/** Accepts a link without its scheme, and a link inside the text that a shop's share button copies. */
function parseUrl(input: string, fieldSchema: z.ZodString): ParseResult<string> {
  const match = /(https?)(:\/\/\S+)/i.exec(input);
  const url = match ? `${match[1]?.toLowerCase()}${match[2]}` : `https://${input}`;
  const result = parseText(url, fieldSchema);
  if ('message' in result || fieldSchema.safeParse(url).success) return result;
  return { message: i18n.t('planner.form.invalidUrl') };
}

const { shape: projectShape } = projectFieldsSchema;
export const projectFormSchema = z.object({
  name: createRequiredTextSchema(projectShape.name, 'nameMissing'),
  roomType: projectShape.roomType
    .nullable()
    .pipe(z.enum(ROOM_TYPES, { error: () => i18n.t('planner.form.roomMissing') })),
  budgetEur: createOptionalInputSchema((input) => parseNumber(input, projectShape.budgetEur.unwrap(), 2)),
  usesTemplate: z.boolean(),
  isRented: z.boolean().optional(),
});

export const phaseFormSchema = z.object({
  name: createRequiredTextSchema(phaseFieldsSchema.shape.name, 'nameMissing'),
});

const { shape: taskShape } = taskFieldsSchema;
export const taskFormSchema = z.object({
  title: createRequiredTextSchema(taskShape.title, 'titleMissing'),
  dueDate: createOptionalInputSchema<string>((input) =>
    taskShape.dueDate.safeParse(input).success
      ? { value: input }
      : { message: i18n.t('planner.form.invalidDate') },
  ),
  proRequired: taskShape.proRequired,
});

const { shape: itemShape } = shoppingItemFieldsSchema;
export const itemFormSchema = z.object({
  name: createRequiredTextSchema(itemShape.name, 'nameMissing'),
  quantity: createInputSchema((input) => parseNumber(input, itemShape.quantity, 3)),
  unit: itemShape.unit,
  packSize: createOptionalInputSchema((input) => parseText(input, itemShape.packSize.unwrap())),
  priceEur: createOptionalInputSchema((input) => parseNumber(input, itemShape.priceEur.unwrap(), 2)),
  retailerId: itemShape.retailerId,
  url: createOptionalInputSchema((input) => parseUrl(input, itemShape.url.unwrap())),
});
