import type { LessonSummary } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { sumMinutes } from '@/domain/playlists/playlistLessons';

/** Returns a function that gives the count and total length of lessons, as in "4 lessons · 6 min". */
export function useDescribeLessons(): (lessons: readonly LessonSummary[]) => string {
  const { t } = useTranslation();
  return (lessons) => {
    if (lessons.length === 0) return t('playlists.noLessons');
    const length = t('common.minutes', { count: sumMinutes(lessons) });
    return `${t('lesson.lessonCount', { count: lessons.length })} · ${length}`;
  };
}
