import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { MIN_TARGET_SIZE, useTheme } from '@/theme';
import { IconButton, ListRow } from '../common';

const PHASE_APPEARANCES = {
  syncing: { icon: 'cloud-sync', tone: 'info' },
  waiting: { icon: 'cloud-upload', tone: 'info' },
  offline: { icon: 'cloud-off', tone: 'accent' },
  failed: { icon: 'sync-problem', tone: 'accent' },
  synced: { icon: 'cloud-done', tone: 'success' },
} as const;

export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { syncNow } = useRuntime().accountStore;
  const { phase, title, detail } = useSyncStatus();
  const control =
    phase === 'syncing' ? (
      <ActivityIndicator color={colors.primary} style={styles.spinner} />
    ) : (
      <IconButton icon="sync" variant="tonal" label={t('account.sync.now')} onPress={syncNow} />
    );

  return (
    <ListRow
      {...PHASE_APPEARANCES[phase]}
      title={title}
      subtitle={detail}
      accessory={phase === 'offline' ? null : control}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
