import type { ReactNode } from 'react';
import { RecordingTrack } from '@/components/recording/RecordingTrack';
import type { Recording } from '@/domain/recording/Recording';
import { useClipSequence } from '@/hooks/useClipSequence';

export function DraftRecording({ recording }: { recording: Recording | null }): ReactNode {
  const player = useClipSequence();
  return recording && <RecordingTrack recording={recording} player={player} />;
}
