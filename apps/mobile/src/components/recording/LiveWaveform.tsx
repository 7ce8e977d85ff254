import { WAVEFORM_BAR_COUNT } from '@mynah/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';
import { computeLiveLevels } from '@/domain/recording/levels';
import type { RecordingControls } from '@/hooks/useRecording';
import { Waveform } from './Waveform';

type LiveWaveformProps = Pick<RecordingControls, 'meter'> &
  Pick<ComponentProps<typeof Waveform>, 'height' | 'color' | 'style'>;

/** The microphone's latest levels. It fills from the left, and then scrolls. */
export function LiveWaveform({ meter, ...props }: LiveWaveformProps): ReactNode {
  const samples = useStore(meter).decibelSamples.slice(-WAVEFORM_BAR_COUNT);
  const levels = computeLiveLevels(
    Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => samples[index] ?? -Infinity),
  );
  return <Waveform {...props} levels={levels} activeBarCount={samples.length} />;
}
