import { GenerationError } from './generationError';

const CALL_TIMEOUT_MS = 15_000;

/** Runs `call`. After `timeoutMs`, aborts its signal and rejects, even if `call` ignores the signal. */
export async function runWithTimeout<T>(
  call: (signal: AbortSignal) => Promise<T>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<T> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new GenerationError(`The call exceeded its timeout of ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
