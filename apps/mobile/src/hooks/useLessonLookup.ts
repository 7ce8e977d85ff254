import type { LessonSummary } from '@mynah/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCourses } from './queries/useCourses';
import { useRuntime } from './useRuntime';

/** Returns the catalogue's lessons by id, and the downloaded ones, which still play after being unpublished. */
export function useLessonLookup(): ReadonlyMap<string, LessonSummary> {
  const courses = useCourses().data;
  const downloadedLessons = useStore(
    useRuntime().downloadStore,
    useShallow((downloads) =>
      [...downloads.values()].filter(({ status }) => status === 'downloaded').map(({ lesson }) => lesson),
    ),
  );
  return useMemo(() => {
    const publishedLessons = courses?.flatMap(({ lessons }) => lessons) ?? [];
    return new Map([...publishedLessons, ...downloadedLessons].map((lesson) => [lesson.id, lesson]));
  }, [courses, downloadedLessons]);
}
