import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup, ListRow } from '@/components/common';
import { groupDownloads, sumByteCounts } from '@/domain/downloads/Download';
import { useDownloadText } from '@/hooks/useDownloadText';
import { useRuntime } from '@/hooks/useRuntime';

export function DownloadsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSize } = useDownloadText();
  const { failed, pending, downloaded } = groupDownloads([...useStore(useRuntime().downloadStore).values()]);

  function describeDownloads(): string {
    if (failed.length > 0) return t('downloads.failedCount', { count: failed.length });
    if (pending.length > 0) return t('downloads.pendingCount', { count: pending.length });
    if (downloaded.length === 0) return t('downloads.invitation');
    return `${t('lesson.lessonCount', { count: downloaded.length })} · ${formatSize(sumByteCounts(downloaded))}`;
  }

  return (
    <ListGroup>
      <ListRow
        icon={failed.length > 0 ? 'error-outline' : 'download'}
        tone={failed.length > 0 ? 'accent' : 'primary'}
        title={t('downloads.title')}
        subtitle={describeDownloads()}
        onPress={() => navigation.navigate('Downloads')}
      />
    </ListGroup>
  );
}
