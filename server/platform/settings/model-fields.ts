import { z } from 'zod';
import { countField, httpUrlField } from './fields';

const modelUrlField = httpUrlField.transform((url) => url.replace(/\/v1$/, ''));

const imageSizeField = z
  .string()
  .regex(/^\d{3,4}x\d{3,4}$/, 'must be WIDTHxHEIGHT, such as 1024x768')
  .transform((size) => ({ width: Number(size.split('x')[0]), height: Number(size.split('x')[1]) }));

export const modelFields = {
  LANGUAGE_MODEL_URL: modelUrlField,
  LANGUAGE_MODEL_NAME: z.string(),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  LANGUAGE_MODEL_REASONING_EFFORT: z.enum(['omit', 'none', 'low', 'medium', 'high']).default('none'),

  IMAGE_MODEL_URL: modelUrlField,
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_API_KEY: z.string().optional(),
  IMAGE_MODEL_SIZE: imageSizeField.prefault('1024x768'),
  IMAGE_MODEL_STEPS: countField.optional(),

  HIGH_IMAGE_MODEL_URL: modelUrlField.optional(),
  HIGH_IMAGE_MODEL_NAME: z.string().optional(),
  HIGH_IMAGE_MODEL_API_KEY: z.string().optional(),
  HIGH_IMAGE_MODEL_SIZE: imageSizeField.prefault('1152x864'),
  HIGH_IMAGE_MODEL_STEPS: countField.optional(),
};
