import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useDownloadText } from '@/hooks/useDownloadText';
import { useSheet } from '@/hooks/useSheet';
import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { Touchable } from '../common';
import { MenuSheet } from '../overlay/MenuSheet';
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
  const { state, actions } = useDownloadControl(lessons);
  const { describeStatus } = useDownloadText();
  const { openSheet } = useSheet();
  const [mainAction] = actions;

  /** After a failure, the menu gives the reason before offering a retry. */
  function handlePress(): void {
    if (state?.status === 'failed') openSheet(<MenuSheet title={describeStatus(state)} items={actions} />);
    else mainAction.onPress();
  }

  return (
    <Touchable
      aria-label={mainAction.title}
      aria-valuetext={state && describeStatus(state)}
      onPress={handlePress}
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
