import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ClipSequence } from '@/hooks/useClipSequence';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import type { Clip } from '@/stores/playback/clips';
import type { ColorName } from '@/theme';
import { AppText, IconButton } from '../common';
import { TRACK_WAVEFORM_HEIGHT, TrackPanel } from './TrackPanel';
import { Waveform } from './Waveform';

/** Any narrower, the bars would merge. */
const MIN_WIDTH_FRACTION = 0.6;

export interface TrackProps {
  label: string;
  playLabel: string;
  color: ColorName;
  player: ClipSequence;
  clip: Clip | null;
  /** Empty when the levels are unknown. */
  waveform: readonly number[];
  /** 0 when unknown. */
  durationMs: number;
  /** The duration that fills the width, so that two tracks share one time scale. */
  timelineMs?: number;
  isDisabled?: boolean;
}

/** A sound to play, drawn with its real levels. */
export function Track({
  label,
  playLabel,
  color,
  player,
  clip,
  waveform,
  durationMs,
  timelineMs = durationMs,
  isDisabled = false,
}: TrackProps): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useStore(player.position, (position) =>
    position && position.url === clip?.url ? position.elapsedMs : null,
  );
  const isPlaying = elapsedMs !== null;
  return (
    <TrackPanel
      label={label}
      button={
        <IconButton
          icon={isPlaying ? 'stop' : 'play-arrow'}
          label={isPlaying ? t('recording.stopPlayback') : playLabel}
          variant="tonal"
          isBusy={useDelayedFlag(elapsedMs === 0)}
          disabled={isDisabled || !clip}
          onPress={() => (isPlaying || !clip ? player.stopClips() : player.playClips([clip]))}
        />
      }
      time={
        durationMs > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('recording.seconds', { seconds: durationMs / 1000 })}
          </AppText>
        )
      }
    >
      {waveform.length > 0 ? (
        <Waveform
          levels={waveform}
          height={TRACK_WAVEFORM_HEIGHT}
          color={color}
          activeBarCount={isPlaying ? (waveform.length * elapsedMs) / durationMs : undefined}
          style={{ width: `${100 * Math.max(durationMs / timelineMs, MIN_WIDTH_FRACTION)}%` }}
        />
      ) : (
        <AppText color="textSecondary">
          {t(clip ? 'shadowing.listenHint' : 'common.audioUnavailable')}
        </AppText>
      )}
    </TrackPanel>
  );
}
