import { isSameDay } from 'date-fns/isSameDay';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StorageWriteError } from '@/storage/errors';
import { RecordsRejectedError } from '@/sync/runSync';
import { useIsOnline, useNow } from './useDevice';
import { useFormatDate } from './useFormatDate';
import { useRuntime } from './useRuntime';

interface SyncStatus {
  phase: 'syncing' | 'offline' | 'failed' | 'waiting' | 'synced';
  title: string;
  detail: string;
}

/** Describes the state of sync for a signed-in learner. */
export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const { accountStore, cardStore, profileStore } = useRuntime();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const now = useNow();
  const lastSyncedAt = useStore(accountStore)?.lastSyncedAt;
  const { isSyncing, error } = useStore(accountStore.syncStatusStore);
  // The count includes the profile.
  useStore(profileStore);
  const unsentCount = useSyncExternalStore(cardStore.subscribe, accountStore.countUnsentEdits);

  function getPhase(): SyncStatus['phase'] {
    if (!isOnline) return 'offline';
    if (isSyncing) return 'syncing';
    if (error) return 'failed';
    return unsentCount > 0 || !lastSyncedAt ? 'waiting' : 'synced';
  }

  function getDetail(): string {
    if (error instanceof StorageWriteError) return t('account.sync.storageFull');
    if (error instanceof RecordsRejectedError)
      return t('account.sync.rejected', { count: error.recordCount });
    if (unsentCount > 0) return t('account.sync.unsent', { count: unsentCount });
    if (!lastSyncedAt) return t('account.sync.never');
    const date = new Date(lastSyncedAt);
    return isSameDay(date, now)
      ? t('account.sync.lastToday', { time: formatDate(date, 'time') })
      : t('account.sync.lastEarlier', { date: formatDate(date, 'dayAndTime') });
  }

  const phase = getPhase();
  return { phase, title: t(`account.sync.phases.${phase}`), detail: getDetail() };
}
