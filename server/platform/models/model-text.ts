import { z } from 'zod';

/** Model-written text without control characters or lone surrogates, which PostgreSQL rejects. */
export function createModelTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.toWellFormed().replace(/[^\P{Cc}\n]/gu, ''))
    .trim()
    .min(minLength)
    .max(maxLength);
}
