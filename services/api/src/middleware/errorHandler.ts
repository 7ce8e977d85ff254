import type { ApiErrorCode, ApiErrorResponse } from '@mynah/shared';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isConnectionError } from '../db/isConnectionError';
import { ApiError } from '../errors';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  unauthorized: 401,
  access_required: 403,
  not_found: 404,
  payload_too_large: 413,
  audio_invalid: 422,
  audio_too_long: 422,
  audio_silent: 422,
  purchase_invalid: 422,
  rate_limited: 429,
  quota_exceeded: 429,
  code_locked: 429,
  internal_error: 500,
  mail_unavailable: 503,
  speech_unavailable: 503,
  transcription_unavailable: 503,
  story_unavailable: 503,
  store_unavailable: 503,
  service_unavailable: 503,
};

/** A message can quote the request. */
const MAX_MESSAGE_LENGTH = 1000;

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.int().optional(),
});

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database does not answer', { cause: error });
  }
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) return new ApiError('internal_error', 'Internal server error', { cause: error });
  if (clientError.status === 404) return new ApiError('not_found', 'File not found');
  if (clientError.status === 413) {
    return new ApiError('payload_too_large', `body: Must be at most ${clientError.limit} bytes`);
  }
  return new ApiError('invalid_request', clientError.message);
}

/** Returns the stack alone: an error's other fields, like a query's parameters, can hold learner text. */
function getLoggableStack(error: unknown): string | undefined {
  if (error instanceof DrizzleQueryError) return getLoggableStack(error.cause);
  return error instanceof Error ? error.stack : undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, cause } = convertError(error);
    const status = STATUS_BY_CODE[code];
    if (status >= 500) logger.error({ path: request.path, code, stack: getLoggableStack(cause) }, message);
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .type('json')
      .json({ error: { code, message: message.slice(0, MAX_MESSAGE_LENGTH) } } satisfies ApiErrorResponse);
  };
}
