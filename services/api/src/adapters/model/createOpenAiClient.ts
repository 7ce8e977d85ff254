import OpenAI from 'openai';
import type { ModelEndpoint } from '../../config/parseEnvironment';

/** Returns a client that never retries. Pass each call an `AbortSignal`: `timeout` covers only the headers. */
export function createOpenAiClient({ baseUrl, apiKey }: ModelEndpoint): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. A null header omits it for an endpoint that has none.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === null ? { Authorization: null } : {},
    maxRetries: 0,
    // OPENAI_LOG=debug would print learner text.
    logLevel: 'off',
  });
}
