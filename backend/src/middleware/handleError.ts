import { HTTP_STATUS_BY_CODE, MAX_MESSAGE_BYTES, VaktaError } from '@vakta/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isMissingUserError, isTransientDatabaseError } from '../db/errors';

function toVaktaError(error: unknown): VaktaError {
  if (error instanceof VaktaError) return error;
  // Express and its body parser set `status` on the errors that the client caused.
  const { status } = error as { status?: number };
  if (status === 413) {
    return new VaktaError('payload_too_large', `body must be at most ${MAX_MESSAGE_BYTES} bytes`);
  }
  if (status !== undefined && status < 500) {
    return new VaktaError(
      'malformed_request',
      'path must be URL-encoded and body must be a UTF-8 JSON object',
    );
  }
  if (isMissingUserError(error)) {
    return new VaktaError('invalid_session', 'account was deleted during the request');
  }
  if (isTransientDatabaseError(error)) {
    return new VaktaError('service_unavailable', 'database is unavailable; retry the request');
  }
  return new VaktaError('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = toVaktaError(error);
    if (refusal.code === 'internal_error') logger.error({ err: error }, 'request failed');
    if (refusal.details?.retryAfterSec) {
      response.set('Retry-After', String(refusal.details.retryAfterSec));
    }
    response.status(HTTP_STATUS_BY_CODE[refusal.code]).json(refusal.toResponse());
  };
}
