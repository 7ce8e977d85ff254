import { z } from 'zod';
import { OperatorError } from '../errors';

export type Environment = Record<string, string | undefined>;

/** Validates environment variables, reporting every invalid one. An empty variable counts as unset. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
}

/** A server that speaks the OpenAI-compatible protocol. */
export interface ModelEndpoint {
  baseUrl: string;
  model: string;
  apiKey: string | null;
}

/** Reads `<prefix>_BASE_URL`, `<prefix>_MODEL` and `<prefix>_API_KEY`. Returns null without a base URL. */
export function parseModelEndpoint(
  prefix: 'LLM' | 'TTS' | 'TRANSCRIPTION',
  environment: Environment,
): ModelEndpoint | null {
  const baseUrl = environment[`${prefix}_BASE_URL`];
  const model = environment[`${prefix}_MODEL`];
  if (!baseUrl) return null;
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new OperatorError(`${prefix}_BASE_URL ("${baseUrl}") must be an http or https URL`);
  }
  if (!model) throw new OperatorError(`${prefix}_MODEL is required when ${prefix}_BASE_URL is set`);
  return { baseUrl, model, apiKey: environment[`${prefix}_API_KEY`] || null };
}
