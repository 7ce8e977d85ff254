import { GenerationError } from './generationError';

export const CALL_TIMEOUT_MS = 15_000;

/** Runs `call`. After `CALL_TIMEOUT_MS`, aborts its signal and rejects, even if `call` ignores the signal. */
export async function runWithTimeout<T>(call: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new GenerationError(`The call exceeded its timeout of ${CALL_TIMEOUT_MS} ms`));
      controller.abort();
    }, CALL_TIMEOUT_MS);
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
