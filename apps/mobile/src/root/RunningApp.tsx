import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { createQueryClient } from '@/hooks/queries/createQueryClient';
import { RuntimeContext } from '@/hooks/useRuntime';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Runtime } from '@/stores/runtime';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { CrashScreen } from './CrashScreen';

export function RunningApp({ runtime }: { runtime: Runtime }): ReactNode {
  const { deviceStore, preferenceStore, services } = runtime;
  const appearance = useStore(preferenceStore, (preferences) => preferences.appearance);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => services.systemTheme.setAppearance(appearance), [services, appearance]);
  useEffect(
    () =>
      deviceStore.subscribeToResume(() => void queryClient.refetchQueries({ type: 'active', stale: true })),
    [deviceStore, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider appearance={appearance}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => services.crashReporter.reportError(error)}
          >
            <AppNavigation />
          </ErrorBoundary>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
