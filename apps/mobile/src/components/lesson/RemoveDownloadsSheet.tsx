import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadText } from '@/hooks/useDownloadText';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { ConfirmSheet } from '../overlay/ConfirmSheet';

interface RemoveDownloadsSheetProps {
  lessonIds: readonly string[];
  byteCount: number;
}

/** Removal asks first, because offline it cannot be undone. */
export function RemoveDownloadsSheet({ lessonIds, byteCount }: RemoveDownloadsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { downloadStore } = useRuntime();
  const { formatSize } = useDownloadText();
  const runAction = useRunAction();
  return (
    <ConfirmSheet
      isDestructive
      title={t('downloads.confirmRemoval.title', { count: lessonIds.length })}
      message={t('downloads.confirmRemoval.message', { size: formatSize(byteCount) })}
      confirmLabel={t('downloads.confirmRemoval.action')}
      onConfirm={() => runAction(() => downloadStore.removeDownloads(lessonIds))}
    />
  );
}
