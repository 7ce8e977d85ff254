import express, { type Express, Router } from 'express';
import { ApiError } from '../../src/errors';
import { createLessonNotFoundError } from '../../src/modules/catalog/queries';
import { createSpeechRouter } from '../../src/modules/speech/routes';
import { createDevApp } from '../createDevApp';
import { createFakeAccounts } from './createFakeAccounts';
import { createFakePracticeRouter } from './createFakePracticeRouter';
import { createFakeReadingRouter } from './createFakeReadingRouter';
import { createFakeWordsRouter } from './createFakeWordsRouter';
import type { FakeApiDependencies, GetAccessibleLesson } from './types';

/** Returns a stand-in for the API that needs no database. Its state is in memory. */
export function createFakeApi(dependencies: FakeApiDependencies): Express {
  const accounts = createFakeAccounts(dependencies);
  const getAccessibleLesson: GetAccessibleLesson = async (request, lessonId) => {
    const lesson = dependencies.content.lessons.find(({ id }) => id === lessonId);
    if (!lesson) throw createLessonNotFoundError(lessonId);
    await accounts.requireAccess(request, lesson);
    return lesson;
  };

  return createDevApp(
    dependencies,
    express.json({ limit: '4mb' }),
    Router().get('/health', (_request, response) => response.json({ status: 'ok' })),
    accounts.router,
    createFakeReadingRouter(dependencies, getAccessibleLesson),
    createFakeWordsRouter(dependencies),
    createFakePracticeRouter(dependencies, getAccessibleLesson),
    createSpeechRouter(dependencies),
    (request) => {
      throw new ApiError('not_found', `The fake API has no route for ${request.method} ${request.path}`);
    },
  );
}
