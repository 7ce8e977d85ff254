import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Attempt } from '@/domain/feedback/Attempt';
import { useRuntime } from '../useRuntime';
import type { QueryState } from './useCachedQuery';

/** Loads the lesson's speaking and writing attempts, newest first, and again after each change. */
export function useAttempts(lessonId: string): QueryState<Attempt[]> {
  const { attemptStore } = useRuntime();
  const { revision } = useStore(attemptStore);
  const { data, error, refetch } = useQuery({
    queryKey: ['attempts', lessonId, revision],
    queryFn: () => attemptStore.listAttempts(lessonId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { data, error, refetch: () => void refetch() };
}
