import { apiErrorResponseSchema } from '@mynah/shared';
import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';
import { RequestError } from './RequestError';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Sends one request and validates the response body. Every failure is a `RequestError`. */
export async function sendRequest<T>(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  schema: z.ZodType<T>,
): Promise<T> {
  try {
    const response = await httpClient.request({ timeout: DEFAULT_TIMEOUT_MS, ...config });
    return schema.parse(response.data);
  } catch (error) {
    const refusal = apiErrorResponseSchema.safeParse(isAxiosError(error) ? error.response?.data : null).data;
    if (refusal) throw new RequestError(refusal.error.code, refusal.error.message);
    throw new RequestError('unreachable', `No valid response from ${config.url}`);
  }
}
