import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { estimateReadingMinutes, formatDuration } from '@/domain/duration';
import { findNextStep, LESSON_STEPS } from '@/domain/lessonSteps';
import { useAccess } from '@/hooks/useAccess';
import { useDownloadText } from '@/hooks/useDownloadText';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { useRuntime } from '@/hooks/useRuntime';
import type { ColorName } from '@/theme';
import { AppText, Icon, ProgressBar, StepBar } from '../common';
import { LessonThumbnail, type ThumbnailBadge } from './LessonThumbnail';
import { MediaRow, type MediaRowProps } from './MediaRow';

export interface LessonNote {
  text: string;
  color: ColorName;
}

interface LessonRowProps extends Omit<MediaRowProps, 'picture' | 'title' | 'titleColor' | 'children'> {
  lesson: LessonSummary;
  /** `study` shows the reading time and the steps done; `audio` shows the recording's length. */
  variant?: 'study' | 'audio';
  /** Replaces the line that gives the length and the download state. */
  caption?: string;
  /** A further line, such as why the lesson was skipped. */
  note?: LessonNote;
  /** Marks the lesson that the player holds. */
  isCurrent?: boolean;
}

/** A lesson in a list. By default, pressing it opens the reader or the Paywall. */
export function LessonRow({
  lesson,
  variant = 'study',
  caption,
  note,
  isCurrent = false,
  ...props
}: LessonRowProps): ReactNode {
  const { t } = useTranslation();
  const { downloadStore, progressStore } = useRuntime();
  const openLesson = useOpenLesson();
  const { describeStatus } = useDownloadText();
  const isLocked = useAccess()(lesson) === 'locked';
  const download = useStore(downloadStore, (downloads) => downloads.get(lesson.id));
  const steps = useStore(progressStore, ({ stepsByLessonId }) =>
    variant === 'study' ? stepsByLessonId[lesson.id] : undefined,
  );
  const hasLockIndicator = isLocked && !props.accessory && !props.indicator;

  function describeLesson(): string {
    const readingTime = t('common.minutes', { count: estimateReadingMinutes(lesson.wordCount) });
    const length = variant === 'audio' && lesson.durationMs ? formatDuration(lesson.durationMs) : readingTime;
    if (download) return `${length} · ${describeStatus(download)}`;
    if (variant === 'audio') return `${length} · ${t(`library.tracks.${lesson.track}`)} ${lesson.level}`;
    return `${length} · ${lesson.free ? t('lesson.free') : t('lesson.phraseCount', { count: lesson.phraseCount })}`;
  }

  function selectBadge(): ThumbnailBadge | undefined {
    if (isLocked && !hasLockIndicator) return { name: 'lock', color: 'textSecondary' };
    if (isCurrent) return { name: 'graphic-eq', color: 'primary' };
    return steps && !findNextStep(steps) ? { name: 'check-circle', color: 'success' } : undefined;
  }

  const description = caption ?? describeLesson();
  const progressText = t('lesson.stepsDone', { done: steps?.length, total: LESSON_STEPS.length });
  const labelParts = [
    lesson.title,
    description,
    note?.text,
    steps && progressText,
    isLocked && t('lesson.locked'),
  ];
  const { coverUrl } = download?.status === 'downloaded' ? download.lesson : lesson;

  return (
    <MediaRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      picture={<LessonThumbnail url={coverUrl} badge={selectBadge()} />}
      title={lesson.title}
      titleColor={isCurrent ? 'primary' : 'textPrimary'}
      indicator={hasLockIndicator && <Icon name="lock" size={22} color="textSecondary" />}
      onPress={() => openLesson(lesson)}
      {...props}
    >
      <AppText variant="caption" color={download?.status === 'failed' ? 'error' : 'textSecondary'}>
        {description}
      </AppText>
      {note && (
        <AppText variant="label" color={note.color}>
          {note.text}
        </AppText>
      )}
      <View aria-hidden>
        {download?.status === 'downloading' ? (
          <ProgressBar fraction={download.fraction} style={styles.bar} />
        ) : (
          steps && (
            <StepBar
              steps={LESSON_STEPS.map((step) => steps.includes(step))}
              label={progressText}
              style={styles.bar}
            />
          )
        )}
      </View>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: 140, marginTop: 6 },
});
