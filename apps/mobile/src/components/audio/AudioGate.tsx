import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/domain/reading/Reading';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { Notice } from '../common';

interface AudioGateProps {
  reading: Reading;
  /** The playback controls. */
  children: ReactNode;
}

/** Replaces the controls with "Audio unavailable" when a reading has no narration, or that failed to load. */
export function AudioGate({ reading, children }: AudioGateProps): ReactNode {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const hasFailed = useReadingPlayback(reading, ({ status }) => status === 'failed');
  if (reading.audioUrl !== null && !hasFailed) return children;
  const retryAction = { label: t('common.retry'), onPress: () => playbackStore.playReading(reading) };
  return (
    <Notice
      icon="volume-off"
      isAlert={hasFailed}
      message={t('common.audioUnavailable')}
      action={hasFailed ? retryAction : undefined}
    />
  );
}
