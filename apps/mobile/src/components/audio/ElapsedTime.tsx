import type { ReactNode } from 'react';
import { formatDuration } from '@/domain/duration';
import type { Reading } from '@/domain/reading/Reading';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { AppText } from '../common';

/** Wider than any `m:ss`, so that changing digits do not move the controls beside it. */
const MIN_WIDTH = 32;

export function ElapsedTime({ reading }: { reading: Reading }): ReactNode {
  const elapsedTime = useReadingPlayback(reading, ({ positionMs }) => formatDuration(positionMs));
  return (
    <AppText variant="caption" color="textSecondary" style={{ minWidth: MIN_WIDTH }}>
      {elapsedTime}
    </AppText>
  );
}
