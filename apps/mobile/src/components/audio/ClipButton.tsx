import type { ComponentProps, ReactNode } from 'react';
import { useClip } from '@/hooks/useClip';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import type { Clip } from '@/stores/playback/clips';
import { IconButton } from '../common';

interface ClipButtonProps extends Pick<ComponentProps<typeof IconButton>, 'label' | 'variant' | 'size'> {
  clip: Clip;
}

/** The round speaker button. A press while it plays stops the sound. */
export function ClipButton({ clip, variant = 'tonal', ...props }: ClipButtonProps): ReactNode {
  const { status, playClip, stopClip } = useClip(clip);
  return (
    <IconButton
      {...props}
      variant={variant}
      icon={status === 'playing' ? 'graphic-eq' : 'volume-up'}
      isBusy={useDelayedFlag(status === 'loading')}
      onPress={status === 'idle' ? playClip : stopClip}
    />
  );
}
