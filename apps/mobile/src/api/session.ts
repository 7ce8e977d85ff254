import { installationResponseSchema } from '@mynah/shared';
import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import type { TokenStore } from '@/services/TokenStore';
import { sendRequest } from './sendRequest';

/** The app's one bearer token: the installation's, replaced at sign-in by one that also carries the account. */
export interface Session {
  getToken(): Promise<string | null>;
  /** Returns the token, registering this installation first if there is none. */
  requireToken(): Promise<string>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** Discards a token that the API answered with 401, unless it was replaced meanwhile. */
  discardToken(token: string): Promise<void>;
  /** Calls `listener` after `discardToken` discards one. Returns a function that unsubscribes. */
  subscribeToRevocation(listener: () => void): () => void;
}

export function createSession(httpClient: AxiosInstance, tokenStore: TokenStore): Session {
  const runExclusively = pLimit(1);
  const revocationListeners = new Set<() => void>();

  async function registerInstallation(): Promise<string> {
    const config = { method: 'POST', url: '/installations' };
    const { token } = await sendRequest(httpClient, config, installationResponseSchema);
    await tokenStore.writeToken(token);
    return token;
  }

  return {
    getToken: () => tokenStore.readToken(),
    requireToken: () => runExclusively(async () => (await tokenStore.readToken()) ?? registerInstallation()),
    setToken: (token) => runExclusively(() => tokenStore.writeToken(token)),
    clearToken: () => runExclusively(() => tokenStore.deleteToken()),

    discardToken: (token) =>
      runExclusively(async () => {
        if ((await tokenStore.readToken()) !== token) return;
        await tokenStore.deleteToken();
        revocationListeners.forEach((listener) => listener());
      }),

    subscribeToRevocation(listener) {
      revocationListeners.add(listener);
      return () => revocationListeners.delete(listener);
    },
  };
}
