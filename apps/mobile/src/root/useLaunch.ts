import { useCallback, useEffect, useState } from 'react';
import type { AppServices } from '@/services/AppServices';
import { openRuntime, type Runtime } from '@/stores/runtime';

type Launch =
  { status: 'loading' } | { status: 'ready'; runtime: Runtime } | { status: 'failed'; error: unknown };

/** Opens the runtime, and ends it on unmount or restart. */
export function useLaunch(services: AppServices): { launch: Launch; restart(): void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const [restartCount, setRestartCount] = useState(0);
  const restart = useCallback(() => {
    setLaunch({ status: 'loading' });
    setRestartCount((count) => count + 1);
  }, []);

  useEffect(() => {
    const cleanups: (() => void)[] = [];
    let hasEnded = false;
    const addCleanup = (cleanup: () => void): void => {
      if (hasEnded) cleanup();
      else cleanups.push(cleanup);
    };

    openRuntime(services, { addCleanup, restart }).then(
      (runtime) => {
        if (!hasEnded) setLaunch({ status: 'ready', runtime });
      },
      (error: unknown) => {
        services.crashReporter.reportError(error);
        if (!hasEnded) setLaunch({ status: 'failed', error });
      },
    );

    return () => {
      hasEnded = true;
      cleanups.forEach((cleanup) => cleanup());
    };
  }, [services, restart, restartCount]);

  return { launch, restart };
}
