import type { ApiErrorCode } from '@mynah/shared';

/** A refusal that the error handler sends to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A fault in the operator's configuration, environment or input. Entry points print its message alone. */
export class OperatorError extends Error {}
