import { ERROR_STATUSES, type ErrorResponse } from '@songbough/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../ApiError';
import { isTransientDatabaseError } from '../database/connection';
import { RateLimitError } from '../security/rateLimits';

function classifyError(error: FastifyError | ApiError): ErrorResponse {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error.statusCode === 413) return { code: 'payload_too_large', message: error.message };
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  if (isTransientDatabaseError(error))
    return { code: 'service_unavailable', message: 'The database is unavailable' };
  return { code: 'internal_error', message: 'Internal server error' };
}

/** Sets the status and headers of `reply` for `error`, logs a server fault, and returns the error's body. */
export function prepareErrorResponse(error: FastifyError | ApiError, reply: FastifyReply): ErrorResponse {
  const response = classifyError(error);
  const status = ERROR_STATUSES[response.code];
  if (status >= 500) reply.log.error({ err: error }, 'Request failed');
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(status);
  return response;
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorResponse(error, reply));
}
