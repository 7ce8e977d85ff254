import { type Course, coursesResponseSchema } from '@mynah/shared';
import { fetchCourses } from '@/api/catalog';
import { useRuntime } from '../useRuntime';
import { type QueryState, useCachedQuery } from './useCachedQuery';

export function useCourses(): QueryState<Course[]> {
  const { api } = useRuntime();
  const query = useCachedQuery('courses', coursesResponseSchema, () => fetchCourses(api));
  return { ...query, data: query.data?.courses };
}
