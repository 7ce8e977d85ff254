import { APIConnectionError, APIError } from 'openai';
import { GenerationError } from '../../modules/generation/generationError';

/** Rethrows a client error without its message, in which an endpoint may echo the request. */
export function rethrowEndpointError(error: unknown): never {
  if (error instanceof APIConnectionError) throw new GenerationError('The endpoint is unreachable');
  if (error instanceof APIError && error.status) {
    throw new GenerationError(`The endpoint answered with status ${error.status}`);
  }
  throw new GenerationError('The response body is incomplete or is not JSON');
}
