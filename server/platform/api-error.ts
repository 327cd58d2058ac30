import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@renolark/contract';

/** An error whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}
