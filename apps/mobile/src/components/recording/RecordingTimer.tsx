import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatDuration } from '@/domain/duration';
import type { RecordingControls } from '@/hooks/useRecording';
import { AppText } from '../common';

type RecordingTimerProps = Pick<RecordingControls, 'meter'> &
  Pick<ComponentProps<typeof AppText>, 'variant' | 'color'>;

export function RecordingTimer({ meter, ...props }: RecordingTimerProps): ReactNode {
  const elapsedTime = useStore(meter, ({ elapsedMs }) => formatDuration(elapsedMs));
  return (
    <AppText {...props} role="timer" style={{ fontVariant: ['tabular-nums'] }}>
      {elapsedTime}
    </AppText>
  );
}
