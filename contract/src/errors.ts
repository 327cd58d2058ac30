import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_image_url: 400,
  invalid_receipt: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthorized: 401,
  invalid_identity_token: 401,
  plan_required: 402,
  payment_failed: 402,
  quota_exceeded: 402,
  not_found: 404,
  conflict: 409,
  limit_exceeded: 409,
  receipt_in_use: 409,
  request_too_large: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_image: 415,
  corrupt_image: 422,
  refused_content: 422,
  too_many_attempts: 429,
  too_many_running_jobs: 429,
  too_many_starts: 429,
  rate_limited: 429,
  internal_error: 500,
  model_error: 502,
  busy: 503,
  mail_unavailable: 503,
  provider_unavailable: 503,
  store_unavailable: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
