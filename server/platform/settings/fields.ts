import { z } from 'zod';

export const httpUrlField = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
export const countField = z.coerce.number().int().positive();
export const secondsField = z.coerce.number().positive();
