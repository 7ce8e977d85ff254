import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/domain/reading/Reading';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { isPlaybackActive } from '@/stores/playback/playbackState';
import { IconButton } from '../common';

const APPEARANCES = {
  paused: { icon: 'play-arrow', labelKey: 'player.play' },
  loading: { icon: 'pause', labelKey: 'player.pause' },
  playing: { icon: 'pause', labelKey: 'player.pause' },
  ended: { icon: 'replay', labelKey: 'player.playAgain' },
  failed: { icon: 'play-arrow', labelKey: 'player.play' },
} as const;

interface PlayButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'size'> {
  reading: Reading;
}

export function PlayButton({ reading, variant = 'primary', size }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const status = useReadingPlayback(reading, (playback) => playback.status);
  return (
    <IconButton
      icon={APPEARANCES[status].icon}
      label={t(APPEARANCES[status].labelKey)}
      variant={variant}
      size={size}
      isBusy={useDelayedFlag(status === 'loading')}
      onPress={isPlaybackActive(status) ? playbackStore.pauseAll : () => playbackStore.playReading(reading)}
    />
  );
}
