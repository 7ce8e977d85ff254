import type { Lesson } from '@mynah/shared';
import { screen } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { MORNING_LESSON } from './fixtures';
import type { StoredData } from './openTestRuntime';
import { advanceTimers, renderApp } from './renderApp';

/** Launches the app in the Lesson Reader, with the API serving `lesson`. */
export async function renderLesson(lesson: Lesson = MORNING_LESSON, data: StoredData = {}) {
  const services = createTestServices();
  services.mockApi.onGet(`/lessons/${lesson.id}`).reply(200, lesson);
  await renderApp({ ...data, services, route: ['LessonReader', { lessonId: lesson.id }] });
  await screen.findByTestId('reader');
  await advanceTimers();
  return services;
}

export function getSentenceRow(text: string) {
  return screen.getByLabelText(text);
}
