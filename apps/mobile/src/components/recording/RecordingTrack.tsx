import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from '@/domain/recording/Recording';
import { useRuntime } from '@/hooks/useRuntime';
import { Track, type TrackProps } from './Track';

interface RecordingTrackProps extends Pick<TrackProps, 'player' | 'timelineMs'> {
  recording: Recording;
}

/** The learner's own recording. */
export function RecordingTrack({ recording, ...props }: RecordingTrackProps): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useRuntime().services;
  return (
    <Track
      {...props}
      label={t('recording.own')}
      playLabel={t('recording.playOwn')}
      color="saffron"
      clip={{ url: fileStore.getUri(recording.path) }}
      waveform={recording.waveform}
      durationMs={recording.durationMs}
    />
  );
}
