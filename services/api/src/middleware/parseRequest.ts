import type { z } from 'zod';
import { ApiError } from '../errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates a request's body, query or parameters. Throws a 400 that names the invalid fields. */
export function parseRequest<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  throw new ApiError('invalid_request', problems.join('; '));
}
