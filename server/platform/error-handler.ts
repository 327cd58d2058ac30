import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  // A malformed id identifies no resource.
  if (error.validationContext === 'params') return new ApiError('not_found', 'resource does not exist');
  if (error.statusCode === 413) return new ApiError('request_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, statusCode, retryAfterSeconds } = convertToApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).send({ code, message });
}
