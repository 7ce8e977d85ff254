import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous signal, and returns a new one. */
  renewSignal(): AbortSignal;
  abortSignal(): void;
}

/** Controls one task at a time. Unmounting aborts it. */
export function useAbortController(): AbortControls {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    renewSignal() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortSignal: () => controllerRef.current?.abort(),
  };
}
