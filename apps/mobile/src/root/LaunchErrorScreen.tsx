import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '@/components/common';
import type { AppServices } from '@/services/AppServices';
import { quarantineValue } from '@/storage/appStorage';
import { CorruptValueError, NewerFormatError } from '@/storage/errors';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface LaunchErrorScreenProps {
  error: unknown;
  services: AppServices;
  onRetry(): void;
}

function classifyError(error: unknown): 'corrupt' | 'newerFormat' | 'unreadable' {
  if (error instanceof CorruptValueError) return 'corrupt';
  return error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
}

/** Shown instead of the app when stored data cannot be read, so that nothing overwrites it. */
export function LaunchErrorScreen({ error, services, onRetry }: LaunchErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { keyValueStore, clock, crashReporter } = services;

  const quarantineAndRetry = (key: string): void => {
    quarantineValue(keyValueStore, key, clock.getNow()).catch(crashReporter.reportError).finally(onRetry);
  };

  return (
    <ThemeProvider appearance="system">
      <Screen>
        <StateView
          illustration="error"
          title={t('errors.launch.title')}
          message={t(`errors.launch.${classifyError(error)}`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
          secondaryAction={
            error instanceof CorruptValueError
              ? { label: t('errors.launch.quarantine'), onPress: () => quarantineAndRetry(error.key) }
              : undefined
          }
        />
      </Screen>
    </ThemeProvider>
  );
}
