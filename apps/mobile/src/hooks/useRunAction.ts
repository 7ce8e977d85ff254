import { useCallback } from 'react';
import { RequestError } from '@/api/RequestError';
import { showToast } from '@/interaction/toast';
import { useErrorMessage } from './useErrorMessage';
import { useRuntime } from './useRuntime';

/** Returns a function that runs an event handler's asynchronous work, and shows a failure in a toast. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const { crashReporter } = useRuntime().services;
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        showToast(getErrorMessage(error));
        if (!(error instanceof RequestError)) crashReporter.reportError(error);
      });
    },
    [crashReporter, getErrorMessage],
  );
}
