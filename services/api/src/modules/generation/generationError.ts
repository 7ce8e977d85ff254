import type { ApiErrorCode } from '@mynah/shared';
import { ApiError } from '../../errors';

/** A failure to generate feedback, a story or a transcript. Its message holds no learner text. */
export class GenerationError extends Error {}

/** Returns a description that is safe to log. The message of any other error may quote learner text. */
export function describeFailure(error: unknown): string {
  if (error instanceof GenerationError) return error.message;
  return `Unexpected ${error instanceof Error ? error.name : typeof error}`;
}

/** Returns the response for a failure. An `ApiError`, such as an exhausted budget, keeps its own code. */
export function convertFailure(error: unknown, code: ApiErrorCode): ApiError {
  return error instanceof ApiError ? error : new ApiError(code, describeFailure(error));
}
