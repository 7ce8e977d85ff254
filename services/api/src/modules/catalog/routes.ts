import { contentIdSchema } from '@mynah/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import { parseRequest } from '../../middleware/parseRequest';
import { requireLessonAccess } from '../billing/access';
import { getAudioExpiry } from '../media/mediaUrls';
import { createContentCache, getContentVersion } from './contentCache';
import { type PreparedResponse, prepareResponse, sendPreparedResponse } from './preparedResponse';
import { getLesson, listCourses, listLessonSummaries } from './queries';
import { buildCoursesResponse, buildLesson } from './responses';

const MAX_CACHED_LESSON_COUNT = 1000;

const lessonParametersSchema = z.object({ id: contentIdSchema });

export function createCatalogRouter(dependencies: ApiDependencies): Router {
  const { database, config, clock } = dependencies;
  const router = Router();
  const coursesCache = createContentCache<PreparedResponse>(1);
  const lessonCache = createContentCache<PreparedResponse & { free: boolean }>(MAX_CACHED_LESSON_COUNT);

  router.get('/courses', async (_request, response) => {
    const version = await getContentVersion(database);
    const courses = await coursesCache.getValue([version], async () =>
      prepareResponse(buildCoursesResponse(await listCourses(database), await listLessonSummaries(database))),
    );
    sendPreparedResponse(response, courses);
  });

  router.get('/lessons/:id', async (request, response) => {
    const { id } = parseRequest(lessonParametersSchema, request.params);
    const version = await getContentVersion(database);
    const signing = { serverSecret: config.SERVER_SECRET, expiresAt: getAudioExpiry(clock.getNow()) };
    const preparedLesson = await lessonCache.getValue([version, id, signing.expiresAt], async () => {
      const lesson = buildLesson(await getLesson(database, id), signing);
      return { ...prepareResponse(lesson), free: lesson.free };
    });
    await requireLessonAccess(dependencies, request, preparedLesson);
    sendPreparedResponse(response, preparedLesson);
  });

  return router;
}
