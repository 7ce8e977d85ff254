import type { LessonSummary } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { findLessons } from '@/domain/playlists/playlistLessons';
import { useCourses } from './queries/useCourses';
import { useDescribeLessons } from './useDescribeLessons';
import { useLessonLookup } from './useLessonLookup';

interface PlaylistLessons {
  /** In order, without those that are no longer published. */
  lessons: LessonSummary[];
  /** The count and total length. Until the catalogue is loaded, the count alone. */
  description: string;
}

export function usePlaylistLessons(lessonIds: readonly string[]): PlaylistLessons {
  const { t } = useTranslation();
  const hasCatalog = useCourses().data !== undefined;
  const describeLessons = useDescribeLessons();
  const lessons = findLessons(lessonIds, useLessonLookup());
  const isLengthKnown = hasCatalog || lessons.length === lessonIds.length;
  return {
    lessons,
    description: isLengthKnown
      ? describeLessons(lessons)
      : t('lesson.lessonCount', { count: lessonIds.length }),
  };
}
