import type { ErrorCode } from '@renolark/contract';
import { i18n } from '@/i18n';

export type AppErrorCode = ErrorCode | 'network';

/** A failure that has a message in the `errors` catalogue. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}

/** A rejection handler for a deletion, which has succeeded if the record is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}
