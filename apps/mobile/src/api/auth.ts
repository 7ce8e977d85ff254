import { type CodeRequest, type VerifyRequest, verifyResponseSchema } from '@mynah/shared';
import { z } from 'zod';
import type { ApiClient } from './apiClient';

const REVOCATION_TIMEOUT_MS = 5000;

export async function requestSignInCode(api: ApiClient, data: CodeRequest): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/request', data, schema: z.unknown() });
}

/** Exchanges a code for the account's token, stores the token, and returns the account's id. */
export async function startAccountSession(api: ApiClient, data: VerifyRequest): Promise<string> {
  const { token, accountId } = await api.request({
    method: 'POST',
    url: '/auth/verify',
    data,
    schema: verifyResponseSchema,
  });
  await api.session.setToken(token);
  return accountId;
}

/** Revokes the token if the API answers, and deletes its only copy in any case. */
export async function endSession(api: ApiClient): Promise<void> {
  if (!(await api.session.getToken())) return;
  await api
    .request({
      method: 'POST',
      url: '/auth/sign-out',
      schema: z.unknown(),
      requires: 'account',
      timeout: REVOCATION_TIMEOUT_MS,
    })
    .catch(() => undefined);
  await api.session.clearToken();
}

/** Deletes every server copy of the account, and then its token. */
export async function deleteServerAccount(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/account', schema: z.unknown(), requires: 'account' });
  await api.session.clearToken();
}
