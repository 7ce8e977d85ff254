import type { Lesson } from '@mynah/shared';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccess } from '../useAccess';
import { useRuntime } from '../useRuntime';
import type { QueryState } from './useCachedQuery';

/** Loads the lesson again when access changes, and when a download makes its audio local or remote. */
export function useLesson(lessonId: string): QueryState<Lesson> {
  const { downloadStore } = useRuntime();
  const paidAccess = useAccess()({ free: false });
  const isDownloaded = useStore(downloadStore, () => downloadStore.isDownloaded(lessonId));
  const { data, error, refetch } = useQuery<Lesson>({
    queryKey: ['lesson', lessonId, paidAccess, isDownloaded],
    queryFn: () => downloadStore.loadLesson(lessonId),
    placeholderData: (previousLesson) => (previousLesson?.id === lessonId ? previousLesson : undefined),
    // A kept result could name a deleted file or an expired URL.
    gcTime: 0,
  });
  return { data, error: data ? null : error, refetch: () => void refetch() };
}
