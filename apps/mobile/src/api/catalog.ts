import { type CoursesResponse, coursesResponseSchema, type Lesson, lessonSchema } from '@mynah/shared';
import type { ApiClient } from './apiClient';

export function fetchCourses(api: ApiClient): Promise<CoursesResponse> {
  return api.request({ url: '/courses', schema: coursesResponseSchema });
}

export function fetchLesson(api: ApiClient, lessonId: string): Promise<Lesson> {
  return api.request({ url: `/lessons/${encodeURIComponent(lessonId)}`, schema: lessonSchema });
}
