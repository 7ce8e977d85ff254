import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { LessonRow } from '@/components/lesson/LessonRow';
import { useDownloadControl } from '@/components/lesson/useDownloadControl';
import type { Download } from '@/domain/downloads/Download';
import { formatDuration } from '@/domain/duration';
import { useDownloadText } from '@/hooks/useDownloadText';

export function DownloadRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const { describeStatus, formatSize } = useDownloadText();
  const { lesson } = download;
  const { actions } = useDownloadControl([lesson]);

  function describeDownload(): string {
    if (download.status === 'failed') return t(`downloads.failures.${download.failure}`);
    if (download.status !== 'downloaded') return describeStatus(download);
    return `${formatDuration(lesson.durationMs ?? 0)} · ${formatSize(download.byteCount)}`;
  }

  return (
    <LessonRow
      variant="audio"
      lesson={lesson}
      caption={describeDownload()}
      accessory={actions.map(({ title, icon, onPress }) => (
        <IconButton
          key={title}
          icon={icon}
          color="textSecondary"
          label={`${title}, ${lesson.title}`}
          onPress={onPress}
        />
      ))}
    />
  );
}
