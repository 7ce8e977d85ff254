import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useDownloadText } from '@/hooks/useDownloadText';
import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { Touchable } from '../common';
import { DownloadGlyph } from './DownloadGlyph';
import { useDownloadControl } from './useDownloadControl';

interface GroupDownloadButtonProps {
  lessons: readonly LessonSummary[];
  variant?: 'plain' | 'neutral';
  /** The diameter. */
  size?: number;
}

/** Shows the download state of a course or a playlist, and starts, cancels, retries or removes it. */
export function GroupDownloadButton({
  lessons,
  variant = 'plain',
  size = MIN_TARGET_SIZE,
}: GroupDownloadButtonProps): ReactNode {
  const styles = useStyles();
  const { state, action } = useDownloadControl(lessons);
  const { describeStatus } = useDownloadText();
  return (
    <Touchable
      aria-label={action.title}
      aria-valuetext={state && describeStatus(state)}
      onPress={() => action.onPress()}
      style={[styles.button, variant === 'neutral' && styles.neutral, { width: size, height: size }]}
    >
      <DownloadGlyph state={state} />
    </Touchable>
  );
}

export function DownloadButton({ lesson }: { lesson: LessonSummary }): ReactNode {
  return <GroupDownloadButton lessons={[lesson]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  neutral: { backgroundColor: colors.surface },
}));
