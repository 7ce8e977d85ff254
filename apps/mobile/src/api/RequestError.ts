import type { ApiErrorCode } from '@mynah/shared';

/** `unreachable`: no answer from the API arrived. A captive portal's or a proxy's page counts as none. */
export type RequestErrorCode = ApiErrorCode | 'unreachable';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}
