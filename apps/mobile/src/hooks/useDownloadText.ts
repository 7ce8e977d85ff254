import { useTranslation } from 'react-i18next';
import type { DownloadState } from '@/domain/downloads/Download';
import { useIsOnline } from './useDevice';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

interface DownloadText {
  describeStatus(state: DownloadState): string;
  formatSize(byteCount: number): string;
}

export function useDownloadText(): DownloadText {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return {
    describeStatus(state) {
      if (state.status === 'downloading')
        return t('downloads.status.downloading', { percent: Math.round(state.fraction * 100) });
      if (state.status === 'waiting' && !isOnline) return t('downloads.status.waitingForConnection');
      return t(`downloads.status.${state.status}`);
    },
    formatSize: (byteCount) =>
      t('downloads.megabytes', { size: Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES) }),
  };
}
