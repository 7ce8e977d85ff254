import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { isRemoteUrl } from '@/domain/reading/audioUrl';
import type { AppServices } from '@/services/AppServices';
import { hasErrorCode } from './RequestError';
import { sendRequest } from './sendRequest';
import { createSession, type Session } from './session';

interface ApiRequest<T> extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'timeout' | 'signal'
> {
  url: string;
  schema: z.ZodType<T>;
  headers?: Record<string, string>;
  /** What the call needs. Without it, a token is sent only if there already is one. */
  requires?: 'installation' | 'account';
}

export interface ApiClient {
  session: Session;
  /** Rejects with a `RequestError`. */
  request<T>(request: ApiRequest<T>): Promise<T>;
  /** Makes a media URL from the API absolute. A local file's URI is returned unchanged. */
  resolveUrl(url: string): string;
}

type ApiServices = Pick<AppServices, 'config' | 'httpClient' | 'tokenStore'>;

export function createApiClient({ config, httpClient, tokenStore }: ApiServices): ApiClient {
  const session = createSession(httpClient, tokenStore);

  async function sendWithToken<T>({ schema, requires, headers, ...options }: ApiRequest<T>): Promise<T> {
    const token = await (requires === 'installation' ? session.requireToken() : session.getToken());
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return await sendRequest(httpClient, { ...options, headers: { ...headers, ...authorization } }, schema);
    } catch (error) {
      if (token && hasErrorCode(error, 'unauthorized')) await session.discardToken(token);
      throw error;
    }
  }

  return {
    session,
    resolveUrl: (url) => (isRemoteUrl(url) ? config.apiUrl + url : url),
    request: (request) =>
      sendWithToken(request).catch((error: unknown) => {
        // The revoked token is now discarded, and a call that needs no account can succeed without it.
        if (hasErrorCode(error, 'unauthorized') && request.requires !== 'account')
          return sendWithToken(request);
        throw error;
      }),
  };
}
