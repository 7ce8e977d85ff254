import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestError';
import { StorageWriteError } from '@/storage/errors';
import { useRuntime } from './useRuntime';

/** Returns a function that describes an error in one sentence for the learner. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { deviceStore } = useRuntime();
  return useCallback(
    (error) => {
      if (error instanceof StorageWriteError) return t('errors.storageWrite');
      if (!(error instanceof RequestError)) return t('errors.unexpected');
      if (error.code === 'unreachable' && !deviceStore.getState().isOnline) return t('errors.offline');
      return t(`errors.request.${error.code}`);
    },
    [t, deviceStore],
  );
}
